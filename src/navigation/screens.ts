/* eslint-disable @typescript-eslint/no-require-imports --
 * A screen's modules, such as Skia for the charts, are evaluated when it first opens and not at launch.
 */
import type { ComponentType } from 'react';

import type { RootStackParamList, TabParamList } from './types';

export type StackScreenLoaders = Record<keyof RootStackParamList, () => ComponentType>;

export const TAB_SCREEN_LOADERS: Record<keyof TabParamList, () => ComponentType> = {
  Almanac: () => require('@/screens/almanac/AlmanacScreen').AlmanacScreen,
  Locker: () => require('@/screens/locker/LockerScreen').LockerScreen,
  Messages: () => require('@/screens/messages/MessagesScreen').MessagesScreen,
  More: () => require('@/screens/more/MoreScreen').MoreScreen,
  Practice: () => require('@/screens/practice/PracticeScreen').PracticeScreen,
  Progress: () => require('@/screens/progress/ProgressScreen').ProgressScreen,
  Schedule: () => require('@/screens/schedule/ScheduleScreen').ScheduleScreen,
  Timeline: () => require('@/screens/timeline/TimelineScreen').TimelineScreen,
};

export const SIGN_IN_SCREEN_LOADERS = {
  SignIn: () => require('@/screens/auth/SignInScreen').SignInScreen,
  Activation: () => require('@/screens/auth/ActivationScreen').ActivationScreen,
  ForgotPassword: () => require('@/screens/auth/ForgotPasswordScreen').ForgotPasswordScreen,
} satisfies Partial<StackScreenLoaders>;

export const PUSHED_SCREEN_LOADERS: Omit<
  StackScreenLoaders,
  'Tabs' | keyof typeof SIGN_IN_SCREEN_LOADERS
> = {
  ChangePassword: () => require('@/screens/auth/ChangePasswordScreen').ChangePasswordScreen,
  ChildClip: () => require('@/screens/childData/ChildClipScreen').ChildClipScreen,
  ChildData: () => require('@/screens/childData/ChildDataScreen').ChildDataScreen,
  ChildLocker: () => require('@/screens/locker/LockerScreen').LockerScreen,
  ChildProgress: () => require('@/screens/progress/ProgressScreen').ProgressScreen,
  ChildRecords: () => require('@/screens/childData/ChildRecordsScreen').ChildRecordsScreen,
  ClipPlayer: () => require('@/screens/film/ClipPlayerScreen').ClipPlayerScreen,
  ClubSettings: () => require('@/screens/club/ClubSettingsScreen').ClubSettingsScreen,
  ClubTimeline: () => require('@/screens/timeline/TimelineScreen').TimelineScreen,
  DataExport: () => require('@/screens/dataExport/DataExportScreen').DataExportScreen,
  DeletionReceipt: () => require('@/screens/childData/DeletionReceiptScreen').DeletionReceiptScreen,
  DisciplineEditor: () => require('@/screens/marks/DisciplineEditorScreen').DisciplineEditorScreen,
  EventDetail: () => require('@/screens/schedule/EventDetailScreen').EventDetailScreen,
  EventEditor: () => require('@/screens/schedule/EventEditorScreen').EventEditorScreen,
  FilmCompare: () => require('@/screens/film/compare/CompareScreen').CompareScreen,
  FilmRoom: () => require('@/screens/film/library/FilmRoomScreen').FilmRoomScreen,
  Leaderboards: () => require('@/screens/leaderboards/LeaderboardsScreen').LeaderboardsScreen,
  LockerMessage: () => require('@/screens/locker/LockerMessageScreen').LockerMessageScreen,
  MarkEntry: () => require('@/screens/marks/MarkEntryScreen').MarkEntryScreen,
  MarkSaved: () => require('@/screens/marks/MarkSavedScreen').MarkSavedScreen,
  MediaViewer: () => require('@/screens/timeline/MediaViewerScreen').MediaViewerScreen,
  MemberDetail: () => require('@/screens/members/MemberDetailScreen').MemberDetailScreen,
  MemberEditor: () => require('@/screens/members/MemberEditorScreen').MemberEditorScreen,
  Members: () => require('@/screens/members/MembersScreen').MembersScreen,
  MessageCompose: () => require('@/screens/messages/MessageComposeScreen').MessageComposeScreen,
  MessageDetail: () => require('@/screens/messages/MessageDetailScreen').MessageDetailScreen,
  PostCompose: () => require('@/screens/timeline/PostComposeScreen').PostComposeScreen,
  PostDetail: () => require('@/screens/timeline/PostDetailScreen').PostDetailScreen,
  PracticeNotes: () => require('@/screens/practice/PracticeNotesScreen').PracticeNotesScreen,
  ReportedReplies: () => require('@/screens/timeline/ReportedRepliesScreen').ReportedRepliesScreen,
  ResultsImport: () => require('@/screens/imports/results/ResultsImportScreen').ResultsImportScreen,
  RollCall: () => require('@/screens/practice/RollCallScreen').RollCallScreen,
  RosterImport: () => require('@/screens/imports/roster/RosterImportScreen').RosterImportScreen,
  Settings: () => require('@/screens/settings/SettingsScreen').SettingsScreen,
  Stopwatch: () => require('@/screens/stopwatch/StopwatchScreen').StopwatchScreen,
  StopwatchSession: () =>
    require('@/screens/stopwatch/StopwatchSessionScreen').StopwatchSessionScreen,
  SyncStatus: () => require('@/screens/syncStatus/SyncStatusScreen').SyncStatusScreen,
  Visibility: () => require('@/screens/club/VisibilityScreen').VisibilityScreen,
};
