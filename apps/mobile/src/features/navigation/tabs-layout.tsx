import { hasRight } from '@care/domain/memberships/rights';
import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { ChildHeader } from './child-header.tsx';
import { useSelectedChild } from '../../session/account-context.ts';
import { TabBar, type Tab } from '../../ui/tab-bar.tsx';

export function TabsLayout(): ReactElement {
  const { rights } = useSelectedChild();
  const tabs: (Tab & { isVisible: boolean })[] = [
    { name: 'index', label: 'Home', icon: 'home-outline', isVisible: true },
    {
      name: 'notes',
      label: 'Notes',
      icon: 'notebook-outline',
      isVisible: hasRight(rights, 'notes', 'view'),
    },
    {
      name: 'medications',
      label: 'Meds',
      icon: 'pill',
      isVisible: hasRight(rights, 'meds', 'view'),
    },
    {
      name: 'calendar',
      label: 'Calendar',
      icon: 'calendar-month-outline',
      isVisible: hasRight(rights, 'calendar', 'view'),
    },
    { name: 'more', label: 'More', icon: 'dots-horizontal', isVisible: true },
  ];

  return (
    <>
      <ChildHeader />
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={({ state }) => (
          <TabBar
            tabs={tabs.filter(({ isVisible }) => isVisible)}
            selectedName={state.routes[state.index]?.name}
            onSelect={(name) => router.navigate(name === 'index' ? '/' : `/${name}`)}
          />
        )}
      >
        {tabs.map(({ name, isVisible }) => (
          <Tabs.Protected key={name} guard={isVisible}>
            <Tabs.Screen name={name} />
          </Tabs.Protected>
        ))}
      </Tabs>
    </>
  );
}
