import { Tabs } from 'expo-router/js-tabs';
import { t } from 'i18next';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui';
import { useHasAccess } from '@/hooks/useAccount';
import { useColors } from '@/styles/colors';
import { fontFamilies, fontSizes, sizes } from '@/styles/tokens';

const TAB_ICONS = {
  dashboard: 'grid',
  shift: 'time',
  receiving: 'cube',
  team: 'people',
  profile: 'person',
} as const;

function getTabOptions(tab: keyof typeof TAB_ICONS): ComponentProps<typeof Tabs.Screen>['options'] {
  const icon = TAB_ICONS[tab];
  return {
    title: t(`tabs.${tab}`),
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? icon : `${icon}-outline`} color={focused ? 'primary' : 'muted'} />
    ),
  };
}

export default function TabsLayout(): ReactElement {
  const colors = useColors();
  const height = sizes.largeTarget + useSafeAreaInsets().bottom;
  const isManager = useHasAccess('manager');
  const isReceiver = useHasAccess('receiver');
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: { height, backgroundColor: colors.card, borderColor: colors.hairline },
        tabBarLabelStyle: styles.label,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
      }}
    >
      <Tabs.Protected guard={isManager}>
        <Tabs.Screen name="dashboard" options={getTabOptions('dashboard')} />
      </Tabs.Protected>
      <Tabs.Screen name="shift" options={getTabOptions('shift')} />
      <Tabs.Protected guard={isReceiver}>
        <Tabs.Screen name="receiving" options={getTabOptions('receiving')} />
      </Tabs.Protected>
      <Tabs.Protected guard={isManager}>
        <Tabs.Screen name="team" options={getTabOptions('team')} />
      </Tabs.Protected>
      <Tabs.Screen name="profile" options={getTabOptions('profile')} />
    </Tabs>
  );
}

const styles = StyleSheet.create({
  // Five labels fit 320 points only if they may extend over their tab's padding.
  label: {
    fontFamily: fontFamilies.regular,
    fontSize: fontSizes.caption,
    letterSpacing: -0.3,
    width: 64,
    maxWidth: 64,
  },
});
