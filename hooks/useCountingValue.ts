import { useEffect, useState } from 'react';
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durations } from '@/constants/theme';

/** Counts through the whole numbers to `value` when it changes, and jumps under Reduce Motion. */
export function useCountingValue(value: number): number {
  const [shownValue, setShownValue] = useState(value);
  const animatedValue = useSharedValue(value);

  useEffect(() => {
    animatedValue.set(withTiming(value, { duration: durations.count }));
  }, [animatedValue, value]);

  useAnimatedReaction(
    () => Math.round(animatedValue.get()),
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setShownValue, current);
      }
    },
  );

  return shownValue;
}
