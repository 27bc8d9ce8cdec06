import { useIsFocused } from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { memo, type ReactNode, type Ref } from 'react';

const HeldWhileHidden = memo(
  ({ children }: { hidden: boolean; children: ReactNode }) => children,
  (_before, { hidden }) => hidden,
);

/**
 * Draws only the rows in view, and none anew while its screen is covered.
 * Its data must not come from a deferred value or a transition: FlashList
 * changes its state while rendering, and crashes if that render is dropped.
 */
export function LongList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
) {
  return (
    <HeldWhileHidden hidden={!useIsFocused()}>
      <FlashList
        // The default holds a row still, hiding what is added above it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        {...props}
      />
    </HeldWhileHidden>
  );
}
