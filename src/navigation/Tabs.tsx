import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon} from '../components/Icon';
import type {ChildTabParamList, ParentTabParamList} from '../routes/types';
import HistoryScreen from '../screens/activity/HistoryScreen';
import ApprovalsScreen from '../screens/approvals/ApprovalsScreen';
import ChildHomeScreen from '../screens/home/ChildHomeScreen';
import ParentHomeScreen from '../screens/home/ParentHomeScreen';
import MetalHoldingsScreen from '../screens/metal/MetalHoldingsScreen';
import LearnScreen from '../screens/quiz/LearnScreen';
import SavingsScreen from '../screens/savings/SavingsScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import SpendingScreen from '../screens/spending/SpendingScreen';
import TasksScreen from '../screens/tasks/TasksScreen';
import {useParentOverview, useUser} from '../state/session';
import {useColors, type IconName} from '../theme/theme';
import {HeaderActions} from './HeaderActions';
import {useHeaderOptions} from './RootStack';

const TAB_BAR_HEIGHT = 58;

const ParentTab = createBottomTabNavigator<ParentTabParamList>();
const ChildTab = createBottomTabNavigator<ChildTabParamList>();

function useTabOptions(): BottomTabNavigationOptions {
  const colors = useColors();
  const {bottom} = useSafeAreaInsets();
  return {
    ...useHeaderOptions(),
    headerTitleAlign: 'left',
    headerTitleContainerStyle: {flexShrink: 1},
    headerRightContainerStyle: {flexBasis: 'auto'},
    headerRight: () => <HeaderActions />,
    tabBarInactiveTintColor: colors.secondary,
    tabBarStyle: {height: TAB_BAR_HEIGHT + bottom},
    // Without a width, the tab's padding truncates a label on a 320-point screen.
    tabBarLabelStyle: {fontSize: 12, lineHeight: 16, minWidth: 64},
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarBadgeStyle: {color: colors['accent-foreground'], fontWeight: '700'},
  };
}

function buildTabOptions(
  title: string,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({focused}) => (
      <Icon name={icon} color={focused ? 'link' : 'secondary'} />
    ),
  };
}

function useHomeOptions(): BottomTabNavigationOptions {
  const {t} = useTranslation();
  const name = useUser().displayName;
  return {
    ...buildTabOptions(t('tabs.home'), 'home'),
    headerTitle: t('tabs.greeting', {name}),
  };
}

export const ParentTabs = (): ReactElement => {
  const {t} = useTranslation();
  const {approvalCount} = useParentOverview();
  const approvalOptions: BottomTabNavigationOptions = {
    ...buildTabOptions(t('tabs.approvals'), 'check-decagram'),
    tabBarBadge: approvalCount || undefined,
    tabBarAccessibilityLabel: t('tabs.approvalsLabel', {approvalCount}),
  };
  return (
    <ParentTab.Navigator screenOptions={useTabOptions()}>
      <ParentTab.Screen
        name="ParentHome"
        component={ParentHomeScreen}
        options={useHomeOptions()}
      />
      <ParentTab.Screen
        name="Approvals"
        component={ApprovalsScreen}
        options={approvalOptions}
      />
      <ParentTab.Screen
        name="Activity"
        component={HistoryScreen}
        options={buildTabOptions(t('tabs.activity'), 'format-list-bulleted')}
      />
      <ParentTab.Screen
        name="MetalHoldingsTab"
        component={MetalHoldingsScreen}
        options={buildTabOptions(t('tabs.locker'), 'gold')}
      />
      <ParentTab.Screen
        name="ParentSettings"
        component={SettingsScreen}
        options={buildTabOptions(t('titles.Settings'), 'cog')}
      />
    </ParentTab.Navigator>
  );
};

export const ChildTabs = (): ReactElement => {
  const {t} = useTranslation();
  return (
    <ChildTab.Navigator screenOptions={useTabOptions()}>
      <ChildTab.Screen
        name="ChildHome"
        component={ChildHomeScreen}
        options={useHomeOptions()}
      />
      <ChildTab.Screen
        name="Tasks"
        component={TasksScreen}
        options={buildTabOptions(t('tabs.tasks'), 'clipboard-check')}
      />
      <ChildTab.Screen
        name="Save"
        component={SavingsScreen}
        options={buildTabOptions(t('tabs.save'), 'piggy-bank')}
      />
      <ChildTab.Screen
        name="Spend"
        component={SpendingScreen}
        options={buildTabOptions(t('tabs.spend'), 'credit-card')}
      />
      <ChildTab.Screen
        name="Learn"
        component={LearnScreen}
        options={buildTabOptions(t('tabs.learn'), 'school')}
      />
    </ChildTab.Navigator>
  );
};
