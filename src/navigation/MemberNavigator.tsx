import type {ComponentType, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {i18n} from '../i18n/i18n';
import {useUser} from '../state/session';
import {ChildGuard} from './ChildGuard';
import {MemberLayout} from './MemberLayout';
import {RootStack, useStackOptions} from './RootStack';
import {ChildTabs, ParentTabs} from './Tabs';
import {
  CHILD_SCREENS,
  PARENT_SCREENS,
  SHARED_SCREENS,
  type ScreenTable,
} from './memberScreens';

function renderScreens(screens: ScreenTable): ReactElement[] {
  const entries = Object.entries(screens) as [
    keyof ScreenTable,
    ComponentType,
  ][];
  return entries.map(([name, component]) => (
    <RootStack.Screen
      key={name}
      name={name}
      component={component}
      options={{title: i18n.t(`titles.${name}`)}}
    />
  ));
}

export const MemberNavigator = (): ReactElement => {
  const {t} = useTranslation();
  const isParent = useUser().role === 'parent';
  const tabOptions = {headerShown: false, title: t('tabs.home')};

  return (
    <RootStack.Navigator
      screenOptions={useStackOptions()}
      layout={({children}) => <MemberLayout>{children}</MemberLayout>}
      screenLayout={({children, route}) => (
        <ChildGuard params={route.params}>{children}</ChildGuard>
      )}>
      {isParent ? (
        <RootStack.Screen
          name="ParentTabs"
          component={ParentTabs}
          options={tabOptions}
        />
      ) : (
        <RootStack.Screen
          name="ChildTabs"
          component={ChildTabs}
          options={tabOptions}
        />
      )}
      {renderScreens(isParent ? PARENT_SCREENS : CHILD_SCREENS)}
      {renderScreens(SHARED_SCREENS)}
    </RootStack.Navigator>
  );
};
