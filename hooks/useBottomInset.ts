import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii } from '@/constants/theme';

/** Returns the covered height at the screen's bottom edge: the tab bar's rounded corners, or the system bar. */
export function useBottomInset(): number {
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  return isInsideTabs ? radii.bar : insets.bottom;
}
