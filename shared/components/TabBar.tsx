import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { HighlightView } from './HighlightView';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const TAB_ICONS: Record<string, { active: IconName; inactive: IconName }> = {
  Home: { active: 'home-variant', inactive: 'home-variant-outline' },
  Tickets: { active: 'ticket-confirmation', inactive: 'ticket-confirmation-outline' },
  Activities: { active: 'account-hard-hat', inactive: 'account-hard-hat-outline' },
  Map: { active: 'map', inactive: 'map-outline' },
  Family: { active: 'account-group', inactive: 'account-group-outline' },
  Profile: { active: 'account-circle', inactive: 'account-circle-outline' },
};

/** Each tab's label is its `title` option. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors, shadows } = useAppTheme();

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom, backgroundColor: colors.surface, boxShadow: shadows.bar }]}
    >
      {state.routes.map((route, index) => {
        const isActive = index === state.index;
        const title = descriptors[route.key]?.options.title;
        const icons = TAB_ICONS[route.name];
        const color = isActive ? 'onPrimaryContainer' : 'onSurfaceVariant';

        const handlePress = () => {
          const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isActive && !event.defaultPrevented) {
            navigation.navigate(route.name, route.params);
          }
        };

        return (
          <PressableScale
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isActive}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            onPress={handlePress}
            style={styles.tab}
          >
            <HighlightView style={[styles.pill, isActive && { backgroundColor: colors.primaryContainer }]}>
              {icons && <Icon name={isActive ? icons.active : icons.inactive} color={color} />}
            </HighlightView>
            <Text
              variant={isActive ? 'captionStrong' : 'caption'}
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
            >
              {title}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets the screen show behind the rounded corners; `useBottomInset` compensates.
  bar: {
    flexDirection: 'row',
    marginTop: -radii.bar,
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: radii.bar,
    borderTopRightRadius: radii.bar,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  pill: { width: 48, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: 15 },
});
