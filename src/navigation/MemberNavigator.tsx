import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import HistoryScreen from '../screens/activity/HistoryScreen';
import TransactionScreen from '../screens/activity/TransactionScreen';
import AllowanceFormScreen from '../screens/allowance/AllowanceFormScreen';
import AllowanceRunsScreen from '../screens/allowance/AllowanceRunsScreen';
import AddChildScreen from '../screens/family/AddChildScreen';
import ChildDetailScreen from '../screens/family/ChildDetailScreen';
import DeleteAccountScreen from '../screens/family/DeleteAccountScreen';
import InviteScreen from '../screens/family/InviteScreen';
import ManageChildScreen from '../screens/family/ManageChildScreen';
import ProfileFormScreen from '../screens/family/ProfileFormScreen';
import MetalHoldingsScreen from '../screens/metal/MetalHoldingsScreen';
import MetalTradeScreen from '../screens/metal/MetalTradeScreen';
import NotificationsScreen from '../screens/notifications/NotificationsScreen';
import ChildQuizScreen from '../screens/quiz/ChildQuizScreen';
import QuizReviewScreen from '../screens/quiz/QuizReviewScreen';
import QuizScreen from '../screens/quiz/QuizScreen';
import JarFormScreen from '../screens/savings/JarFormScreen';
import JarMoveScreen from '../screens/savings/JarMoveScreen';
import JarScreen from '../screens/savings/JarScreen';
import SavingsScreen from '../screens/savings/SavingsScreen';
import AppPinScreen from '../screens/settings/AppPinScreen';
import FeedbackScreen from '../screens/settings/FeedbackScreen';
import HelpScreen from '../screens/settings/HelpScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import BudgetFormScreen from '../screens/spending/BudgetFormScreen';
import CardScreen from '../screens/spending/CardScreen';
import LimitsFormScreen from '../screens/spending/LimitsFormScreen';
import SpendingScreen from '../screens/spending/SpendingScreen';
import TaskFormScreen from '../screens/tasks/TaskFormScreen';
import TaskListScreen from '../screens/tasks/TaskListScreen';
import MoneyRequestFormScreen from '../screens/transfers/MoneyRequestFormScreen';
import ReturnTransferScreen from '../screens/transfers/ReturnTransferScreen';
import SendMoneyScreen from '../screens/transfers/SendMoneyScreen';
import WriteOutcomeScreen from '../screens/transfers/WriteOutcomeScreen';
import AddMoneyScreen from '../screens/wallet/AddMoneyScreen';
import {useUser} from '../state/session';
import {ChildGuard} from './ChildGuard';
import {MemberLayout} from './MemberLayout';
import {RootStack, useStackOptions} from './RootStack';
import {ChildTabs, ParentTabs} from './Tabs';

function renderParentScreens(t: TFunction): ReactElement {
  return (
    <>
      <RootStack.Screen
        name="ParentTabs"
        component={ParentTabs}
        options={{headerShown: false, title: t('tabs.home')}}
      />
      <RootStack.Screen
        name="AddMoney"
        component={AddMoneyScreen}
        options={{title: t('titles.addMoney')}}
      />
      <RootStack.Screen
        name="AddChild"
        component={AddChildScreen}
        options={{title: t('titles.addChild')}}
      />
      <RootStack.Screen
        name="Invite"
        component={InviteScreen}
        options={{title: t('titles.invite')}}
      />
      <RootStack.Screen
        name="ChildDetail"
        component={ChildDetailScreen}
        options={{title: t('titles.childDetail')}}
      />
      <RootStack.Screen
        name="SendMoney"
        component={SendMoneyScreen}
        options={{title: t('titles.sendMoney')}}
      />
      <RootStack.Screen
        name="ReturnTransfer"
        component={ReturnTransferScreen}
        options={{title: t('titles.returnTransfer')}}
      />
      <RootStack.Screen
        name="AllowanceForm"
        component={AllowanceFormScreen}
        options={{title: t('titles.allowanceForm')}}
      />
      <RootStack.Screen
        name="AllowanceRuns"
        component={AllowanceRunsScreen}
        options={{title: t('titles.allowanceRuns')}}
      />
      <RootStack.Screen
        name="LimitsForm"
        component={LimitsFormScreen}
        options={{title: t('titles.limitsForm')}}
      />
      <RootStack.Screen
        name="TaskList"
        component={TaskListScreen}
        options={{title: t('titles.taskList')}}
      />
      <RootStack.Screen
        name="TaskForm"
        component={TaskFormScreen}
        options={{title: t('titles.taskForm')}}
      />
      <RootStack.Screen
        name="ChildSavings"
        component={SavingsScreen}
        options={{title: t('titles.childSavings')}}
      />
      <RootStack.Screen
        name="ChildSpending"
        component={SpendingScreen}
        options={{title: t('titles.childSpending')}}
      />
      <RootStack.Screen
        name="ChildQuiz"
        component={ChildQuizScreen}
        options={{title: t('titles.childQuiz')}}
      />
      <RootStack.Screen
        name="ManageChild"
        component={ManageChildScreen}
        options={{title: t('titles.manageChild')}}
      />
      <RootStack.Screen
        name="ProfileForm"
        component={ProfileFormScreen}
        options={{title: t('titles.profileForm')}}
      />
      <RootStack.Screen
        name="DeleteAccount"
        component={DeleteAccountScreen}
        options={{title: t('titles.deleteAccount')}}
      />
    </>
  );
}

function renderChildScreens(t: TFunction): ReactElement {
  return (
    <>
      <RootStack.Screen
        name="ChildTabs"
        component={ChildTabs}
        options={{headerShown: false, title: t('tabs.home')}}
      />
      <RootStack.Screen
        name="MoneyRequestForm"
        component={MoneyRequestFormScreen}
        options={{title: t('titles.moneyRequestForm')}}
      />
      <RootStack.Screen
        name="Card"
        component={CardScreen}
        options={{title: t('titles.card')}}
      />
      <RootStack.Screen
        name="BudgetForm"
        component={BudgetFormScreen}
        options={{title: t('titles.budgetForm')}}
      />
      <RootStack.Screen
        name="Quiz"
        component={QuizScreen}
        options={{title: t('titles.quiz')}}
      />
      <RootStack.Screen
        name="Settings"
        component={SettingsScreen}
        options={{title: t('titles.settings')}}
      />
    </>
  );
}

function renderSharedScreens(t: TFunction): ReactElement {
  return (
    <>
      <RootStack.Screen
        name="Notifications"
        component={NotificationsScreen}
        options={{title: t('titles.notifications')}}
      />
      <RootStack.Screen
        name="History"
        component={HistoryScreen}
        options={{title: t('titles.history')}}
      />
      <RootStack.Screen
        name="Transaction"
        component={TransactionScreen}
        options={{title: t('titles.transaction')}}
      />
      <RootStack.Screen
        name="WriteOutcome"
        component={WriteOutcomeScreen}
        options={{title: t('titles.writeOutcome')}}
      />
      <RootStack.Screen
        name="Jar"
        component={JarScreen}
        options={{title: t('titles.jar')}}
      />
      <RootStack.Screen
        name="JarForm"
        component={JarFormScreen}
        options={{title: t('titles.jarForm')}}
      />
      <RootStack.Screen
        name="JarMove"
        component={JarMoveScreen}
        options={{title: t('titles.jarMove')}}
      />
      <RootStack.Screen
        name="MetalHoldings"
        component={MetalHoldingsScreen}
        options={{title: t('titles.metalHoldings')}}
      />
      <RootStack.Screen
        name="MetalTrade"
        component={MetalTradeScreen}
        options={{title: t('titles.metalTrade')}}
      />
      <RootStack.Screen
        name="QuizReview"
        component={QuizReviewScreen}
        options={{title: t('titles.quizReview')}}
      />
      <RootStack.Screen
        name="AppPin"
        component={AppPinScreen}
        options={{title: t('titles.appPin')}}
      />
      <RootStack.Screen
        name="Help"
        component={HelpScreen}
        options={{title: t('titles.help')}}
      />
      <RootStack.Screen
        name="Feedback"
        component={FeedbackScreen}
        options={{title: t('titles.feedback')}}
      />
    </>
  );
}

export const MemberNavigator = (): ReactElement => {
  const {t} = useTranslation();
  const {role} = useUser();
  return (
    <RootStack.Navigator
      screenOptions={useStackOptions()}
      layout={({children}) => <MemberLayout>{children}</MemberLayout>}
      screenLayout={({children, route}) => (
        <ChildGuard params={route.params}>{children}</ChildGuard>
      )}>
      {role === 'parent' ? renderParentScreens(t) : renderChildScreens(t)}
      {renderSharedScreens(t)}
    </RootStack.Navigator>
  );
};
