import type {ComponentType} from 'react';
import type english from '../i18n/en.json';
import type {RootStackParamList, ScreenProps} from '../routes/types';
import HistoryScreen from '../screens/activity/HistoryScreen';
import TransactionScreen from '../screens/activity/TransactionScreen';
import AllowanceFormScreen from '../screens/allowance/AllowanceFormScreen';
import AllowanceRunsScreen from '../screens/allowance/AllowanceRunsScreen';
import SkippedRunsScreen from '../screens/allowance/SkippedRunsScreen';
import ApprovalsScreen from '../screens/approvals/ApprovalsScreen';
import AddChildScreen from '../screens/family/AddChildScreen';
import ChildDetailScreen from '../screens/family/ChildDetailScreen';
import DeleteAccountScreen from '../screens/family/DeleteAccountScreen';
import InviteScreen from '../screens/family/InviteScreen';
import ManageChildScreen from '../screens/family/ManageChildScreen';
import ParentsScreen from '../screens/family/ParentsScreen';
import ProfileFormScreen from '../screens/family/ProfileFormScreen';
import MetalHoldingsScreen from '../screens/metal/MetalHoldingsScreen';
import MetalTradeScreen from '../screens/metal/MetalTradeScreen';
import NotificationsScreen from '../screens/notifications/NotificationsScreen';
import OverrideFormScreen from '../screens/overrides/OverrideFormScreen';
import ChildQuizScreen from '../screens/quiz/ChildQuizScreen';
import QuizReviewScreen from '../screens/quiz/QuizReviewScreen';
import QuizScreen from '../screens/quiz/QuizScreen';
import JarFormScreen from '../screens/savings/JarFormScreen';
import JarMoveScreen from '../screens/savings/JarMoveScreen';
import JarScreen from '../screens/savings/JarScreen';
import SavingsScreen from '../screens/savings/SavingsScreen';
import AppPinScreen from '../screens/settings/AppPinScreen';
import DevicesScreen from '../screens/settings/DevicesScreen';
import FeedbackScreen from '../screens/settings/FeedbackScreen';
import HelpScreen from '../screens/settings/HelpScreen';
import PhoneFormScreen from '../screens/settings/PhoneFormScreen';
import PrivacyScreen from '../screens/settings/PrivacyScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import BudgetFormScreen from '../screens/spending/BudgetFormScreen';
import CardScreen from '../screens/spending/CardScreen';
import CashFormScreen from '../screens/spending/CashFormScreen';
import FamilyMonthScreen from '../screens/spending/FamilyMonthScreen';
import LimitsFormScreen from '../screens/spending/LimitsFormScreen';
import SpendingScreen from '../screens/spending/SpendingScreen';
import TaskFormScreen from '../screens/tasks/TaskFormScreen';
import TaskListScreen from '../screens/tasks/TaskListScreen';
import MoneyRequestFormScreen from '../screens/transfers/MoneyRequestFormScreen';
import RequestsScreen from '../screens/transfers/RequestsScreen';
import ReturnTransferScreen from '../screens/transfers/ReturnTransferScreen';
import SendMoneyScreen from '../screens/transfers/SendMoneyScreen';
import WriteOutcomeScreen from '../screens/transfers/WriteOutcomeScreen';
import AddMoneyScreen from '../screens/wallet/AddMoneyScreen';
import AutoTopupFormScreen from '../screens/wallet/AutoTopupFormScreen';
import WalletScreen from '../screens/wallet/WalletScreen';
import WithdrawScreen from '../screens/wallet/WithdrawScreen';

// A screen's default title is the catalogue's `titles` entry under its name.

export type ScreenTable = {
  [
    Name in keyof RootStackParamList & keyof typeof english.titles
  ]?: ComponentType<ScreenProps<Name>>;
};

export const PARENT_SCREENS = {
  AddMoney: AddMoneyScreen,
  Wallet: WalletScreen,
  AutoTopupForm: AutoTopupFormScreen,
  Withdraw: WithdrawScreen,
  SkippedRuns: SkippedRunsScreen,
  PendingApprovals: ApprovalsScreen,
  FamilyMonth: FamilyMonthScreen,
  AddChild: AddChildScreen,
  Parents: ParentsScreen,
  Invite: InviteScreen,
  ChildDetail: ChildDetailScreen,
  SendMoney: SendMoneyScreen,
  ReturnTransfer: ReturnTransferScreen,
  AllowanceForm: AllowanceFormScreen,
  AllowanceRuns: AllowanceRunsScreen,
  LimitsForm: LimitsFormScreen,
  TaskList: TaskListScreen,
  TaskForm: TaskFormScreen,
  ChildSavings: SavingsScreen,
  ChildSpending: SpendingScreen,
  ChildQuiz: ChildQuizScreen,
  ManageChild: ManageChildScreen,
  ProfileForm: ProfileFormScreen,
  DeleteAccount: DeleteAccountScreen,
} satisfies ScreenTable;

export const CHILD_SCREENS = {
  MoneyRequestForm: MoneyRequestFormScreen,
  OverrideForm: OverrideFormScreen,
  CashForm: CashFormScreen,
  Card: CardScreen,
  BudgetForm: BudgetFormScreen,
  Quiz: QuizScreen,
  Settings: SettingsScreen,
} satisfies ScreenTable;

export const SHARED_SCREENS = {
  Notifications: NotificationsScreen,
  History: HistoryScreen,
  Transaction: TransactionScreen,
  WriteOutcome: WriteOutcomeScreen,
  Jar: JarScreen,
  JarForm: JarFormScreen,
  JarMove: JarMoveScreen,
  MetalHoldings: MetalHoldingsScreen,
  MetalTrade: MetalTradeScreen,
  QuizReview: QuizReviewScreen,
  AppPin: AppPinScreen,
  Devices: DevicesScreen,
  PhoneForm: PhoneFormScreen,
  Requests: RequestsScreen,
  Help: HelpScreen,
  Privacy: PrivacyScreen,
  Feedback: FeedbackScreen,
} satisfies ScreenTable;
