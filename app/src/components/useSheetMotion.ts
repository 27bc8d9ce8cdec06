import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION } from '../constants/tokens';

const RISE = 320;
const CLOSING_DRAG = 80;

/** A sheet's rise and its drag to close. Reanimated honours Reduce Motion. */
export function useSheetMotion(enabled: boolean, onClose: () => void) {
  const offset = useSharedValue(enabled ? RISE : 0);

  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    offset.set(withTiming(0, { duration: MOTION.sheetMs, easing }));
  }, [offset]);

  const drag = Gesture.Pan()
    .enabled(enabled)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withSpring(0, MOTION.spring));
      if (translationY > CLOSING_DRAG) scheduleOnRN(onClose);
    });

  const motion = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  return { drag, motion };
}
