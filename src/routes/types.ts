import type {
  Budget,
  Metal,
  MetalOrder,
  NewCashEntry,
  OtpDelivery,
  SavingsJar,
  TaskDefinition,
  TradeSide,
  User,
} from '@potli/common';
import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {JarDirection} from '../services/api/savings';

export type ParentTabParamList = {
  ParentHome: undefined;
  Approvals: undefined;
  /** A new `resetKey` clears the filters. */
  Activity: {resetKey: string} | undefined;
  MetalHoldingsTab: undefined;
  ParentSettings: undefined;
};

export type ChildTabParamList = {
  ChildHome: undefined;
  Tasks: undefined;
  Save: undefined;
  Spend: undefined;
  Learn: undefined;
};

interface ChildParams {
  childUserId: string;
}

interface JarParams extends ChildParams {
  jarId: string;
}

/** Where `childUserId` is optional, omitting it means the signed-in user. */
export type RootStackParamList = {
  Privacy: undefined;

  // Signed out
  Welcome: undefined;
  Phone: undefined;
  InviteSignIn: undefined;
  Otp: OtpDelivery & ({phone: string} | {inviteCode: string});
  // Signed in, with no family
  Role: undefined;
  CreateFamily: undefined;
  JoinFamily: undefined;
  JoinAsParent: undefined;
  // Parent
  ParentTabs: NavigatorScreenParams<ParentTabParamList>;
  AddMoney: {shortfallPaise: number; isForSkippedRuns?: boolean} | undefined;
  Wallet: undefined;
  AutoTopupForm: undefined;
  Withdraw: undefined;
  SkippedRuns: undefined;
  PendingApprovals: undefined;
  FamilyMonth: undefined;
  AddChild: undefined;
  Parents: undefined;
  Invite: {inviteId: string};
  ChildDetail: ChildParams;
  SendMoney: ChildParams & {amountPaise?: number; note?: string};
  ReturnTransfer: ChildParams;
  AllowanceForm: ChildParams;
  AllowanceRuns: ChildParams;
  /** `declineSummary` describes the declined payment that led here. */
  LimitsForm: ChildParams & {declineSummary?: string};
  TaskList: ChildParams;
  TaskForm: ChildParams & {definition?: TaskDefinition};
  ChildSavings: ChildParams;
  ChildSpending: ChildParams;
  ChildQuiz: ChildParams;
  ManageChild: ChildParams;
  ProfileForm: Partial<ChildParams>;
  /** Not `childUserId`: this screen must outlive the child, to report the deletion. */
  DeleteAccount: {child?: Pick<User, 'id' | 'name'>};
  // Child
  ChildTabs: NavigatorScreenParams<ChildTabParamList>;
  MoneyRequestForm: undefined;
  OverrideForm: undefined;
  CashForm: {entryId: string; entry: NewCashEntry} | undefined;
  Card: undefined;
  BudgetForm: {budget: Budget};
  Quiz: undefined;
  Settings: undefined;
  // Parent and child
  Notifications: undefined;
  Requests: undefined;
  History: Partial<ChildParams>;
  Transaction: Partial<ChildParams> & {
    transactionId: string;
    entryJson?: unknown;
  };
  WriteOutcome: {writeKey: string};
  Jar: JarParams;
  JarForm: ChildParams & {jar?: SavingsJar};
  JarMove: JarParams & {direction: JarDirection};
  MetalHoldings: Partial<ChildParams> & {metal?: Metal};
  MetalTrade: Partial<ChildParams> & {
    metal: Metal;
    side: TradeSide;
    request?: MetalOrder & {id: string};
  };
  QuizReview: Partial<ChildParams> & {attemptId: string};
  AppPin: undefined;
  Devices: Partial<ChildParams>;
  PhoneForm: undefined;
  Help: {topic: string} | undefined;
  Feedback: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

/** A screen's name with its matching params. */
export type Destination = {
  [Name in keyof RootStackParamList]: {
    name: Name;
    params?: RootStackParamList[Name];
  };
}[keyof RootStackParamList];

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
