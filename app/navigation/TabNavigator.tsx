import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/shared/components/TabBar';

import { TAB_SCREENS } from './screens';

const Tab = createBottomTabNavigator();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TAB_SCREENS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} options={{ title: t(`common.tabs.${name}`) }} />
      ))}
    </Tab.Navigator>
  );
}
