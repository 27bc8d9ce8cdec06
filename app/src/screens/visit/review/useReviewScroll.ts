import type { Utterance } from '@chartwren/core';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import {
  Dimensions,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { SPACE } from '../../../constants/tokens';
import { useTheme } from '../../../constants/useTheme';

export type Part = 'note' | 'codes' | 'insights' | 'transcript';

/** The blocks of the one scroll, in order, with the segment that each is under. */
const BLOCKS = [
  ['note', 'note'],
  ['codes', 'codes'],
  ['insights', 'insights'],
  ['rest', 'insights'],
  ['transcript', 'transcript'],
] as const;
export type Block = (typeof BLOCKS)[number][0];

/** Shares of the window's height that stay clear of the bars and of a sheet. */
const IN_VIEW = { from: 0.15, best: 0.3, toSheet: 0.42, toDock: 0.75 };

/** Ties Note review's segments to its one scroll, in both directions. */
export function useReviewScroll() {
  const list = useRef<FlashListRef<Utterance>>(null);
  // A browser reports a change of size but not of place, so places are summed.
  const heights = useRef<Partial<Record<Block, number>>>({});
  const offset = useRef(0);
  const jumped = useRef(false);
  /** A jump made before every block had a height. It is made again. */
  const early = useRef<Part>(undefined);
  const [part, setPart] = useState<Part>('note');
  const { twoPanes } = useTheme();
  const animated = !useReducedMotion();

  function topOf(block: Block): number {
    const above = BLOCKS.slice(
      0,
      BLOCKS.findIndex(([name]) => name === block),
    );
    return above.reduce((top, [name]) => top + (heights.current[name] ?? 0), 0);
  }

  const jumpTo = useLatestCallback((chosen: Part) => {
    jumped.current = true;
    setPart(chosen);
    list.current?.scrollToOffset({ offset: topOf(chosen), animated: false });
    const measured = BLOCKS.slice(0, -1).every(
      ([name]) => name in heights.current,
    );
    early.current = measured ? undefined : chosen;
  });

  /** Brings what is now at `pageY` in the window into the clear. */
  const reveal = useLatestCallback((pageY: number) => {
    const { height } = Dimensions.get('window');
    const to = twoPanes ? IN_VIEW.toDock : IN_VIEW.toSheet;
    if (pageY > height * IN_VIEW.from && pageY < height * to) return;
    const wanted = offset.current + pageY - height * IN_VIEW.best;
    list.current?.scrollToOffset({ offset: Math.max(0, wanted), animated });
  });

  return {
    list,
    part,
    jumpTo,
    reveal,
    measure: (block: Block) => (event: LayoutChangeEvent) => {
      heights.current[block] = event.nativeEvent.layout.height;
      if (early.current) jumpTo(early.current);
    },
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
      const moved = nativeEvent.contentOffset.y !== offset.current;
      offset.current = nativeEvent.contentOffset.y;
      if (!moved) return;
      // A part near the end cannot reach the top, but stays the chosen one.
      if (!jumped.current) {
        const reached = offset.current + SPACE.xxxl;
        setPart(
          BLOCKS.findLast(([name]) => topOf(name) <= reached)?.[1] ?? 'note',
        );
      }
      jumped.current = false;
    },
  };
}

export type ReviewScroll = ReturnType<typeof useReviewScroll>;
