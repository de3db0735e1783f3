import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import type {StartRequest} from '@modules/dataSheet';
import type {Goal} from '@modules/goals';

export type RootTabRoutes = {
  Home: undefined;
  Caseload: undefined;
  Timers: undefined;
  Tools: undefined;
  Library: undefined;
};

type ClientParams = {clientId: string};

export type ClientTabRoutes = {
  Goals: ClientParams;
  Sessions: ClientParams;
  Fluency: ClientParams;
  Mlu: ClientParams;
  Progress: ClientParams;
};

export type RootStackRoutes = {
  Tabs: NavigatorScreenParams<RootTabRoutes> | undefined;

  ClientDetail: ClientParams & {initialTab?: keyof ClientTabRoutes};
  ClientEdit: {clientId?: string} | undefined;
  GoalDetail: {goalId: string};
  GoalEdit: ClientParams & {goalId?: string; initialValues?: Partial<Goal>};
  GoalBank: {clientId?: string} | undefined;
  GoalTemplates: {domain: Goal['domain']; clientId?: string};
  GoalTemplate: {templateId: string; clientId?: string};

  /** `pendingRequest` is a start that waits for the open sheet to be closed. */
  DataSheet: {pendingRequest?: StartRequest} | undefined;
  /** For a group, any member's session; the summary offers the others. */
  SessionSummary: {sessionId: string};
  SessionEdit: {
    sessionId?: string;
    clientId?: string;
    makeUpForSessionId?: string;
  };
  ProgressReport: ClientParams;

  Schedule: undefined;
  ScheduleEdit: {scheduleEntryId?: string; weekdayIndex?: number} | undefined;
  SpreadsheetImport: undefined;
  SpreadsheetExport: {clientId?: string} | undefined;

  CountdownFullScreen: undefined;
  DdkCalculator: {clientId?: string} | undefined;

  FluencyCounter: {clientId?: string} | undefined;
  FluencySample: {sampleId: string};
  FluencySampleEdit: {sampleId: string};
  FluencyCompare: ClientParams & {sampleId?: string};
  MluCalculator: {clientId?: string; sampleId?: string} | undefined;

  SoapNote: {sessionId?: string; clientId?: string} | undefined;
  HomeProgram: {clientId?: string; homeProgramId?: string} | undefined;
  HomePrograms: ClientParams;

  LibraryCategory: {categoryId: string};
  LibraryTopic: {topicId: string};
  Billing: {query?: string} | undefined;
  BillingCode: {code: string};

  Settings: undefined;
  BackupExport: undefined;
  BackupRestore: undefined;
  About: undefined;
  Licences: undefined;
};

export type StackScreenProps<Name extends keyof RootStackRoutes> =
  NativeStackScreenProps<RootStackRoutes, Name>;

export type ClientTabProps<Name extends keyof ClientTabRoutes> =
  CompositeScreenProps<
    BottomTabScreenProps<ClientTabRoutes, Name>,
    StackScreenProps<'ClientDetail'>
  >;

export type StackScreens = {
  [Name in keyof RootStackRoutes]: {
    getComponent: () => ComponentType<StackScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackRoutes {}
  }
}
