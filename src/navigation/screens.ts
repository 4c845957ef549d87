import type { ComponentType } from 'react';

import { AlmanacScreen } from '@/screens/almanac/AlmanacScreen';
import { ActivationScreen } from '@/screens/auth/ActivationScreen';
import { ChangePasswordScreen } from '@/screens/auth/ChangePasswordScreen';
import { ForgotPasswordScreen } from '@/screens/auth/ForgotPasswordScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { ChildClipScreen } from '@/screens/childData/ChildClipScreen';
import { ChildDataScreen } from '@/screens/childData/ChildDataScreen';
import { ChildRecordsScreen } from '@/screens/childData/ChildRecordsScreen';
import { DeletionReceiptScreen } from '@/screens/childData/DeletionReceiptScreen';
import { ClubSettingsScreen } from '@/screens/club/ClubSettingsScreen';
import { VisibilityScreen } from '@/screens/club/VisibilityScreen';
import { DataExportScreen } from '@/screens/dataExport/DataExportScreen';
import { ClipPlayerScreen } from '@/screens/film/ClipPlayerScreen';
import { CompareScreen } from '@/screens/film/compare/CompareScreen';
import { FilmRoomScreen } from '@/screens/film/library/FilmRoomScreen';
import { ResultsImportScreen } from '@/screens/imports/results/ResultsImportScreen';
import { RosterImportScreen } from '@/screens/imports/roster/RosterImportScreen';
import { LeaderboardsScreen } from '@/screens/leaderboards/LeaderboardsScreen';
import { LockerMessageScreen } from '@/screens/locker/LockerMessageScreen';
import { LockerScreen } from '@/screens/locker/LockerScreen';
import { DisciplineEditorScreen } from '@/screens/marks/DisciplineEditorScreen';
import { MarkEntryScreen } from '@/screens/marks/MarkEntryScreen';
import { MarkSavedScreen } from '@/screens/marks/MarkSavedScreen';
import { MemberDetailScreen } from '@/screens/members/MemberDetailScreen';
import { MemberEditorScreen } from '@/screens/members/MemberEditorScreen';
import { MembersScreen } from '@/screens/members/MembersScreen';
import { MessageComposeScreen } from '@/screens/messages/MessageComposeScreen';
import { MessageDetailScreen } from '@/screens/messages/MessageDetailScreen';
import { MessagesScreen } from '@/screens/messages/MessagesScreen';
import { MoreScreen } from '@/screens/more/MoreScreen';
import { PracticeNotesScreen } from '@/screens/practice/PracticeNotesScreen';
import { PracticeScreen } from '@/screens/practice/PracticeScreen';
import { RollCallScreen } from '@/screens/practice/RollCallScreen';
import { ProgressScreen } from '@/screens/progress/ProgressScreen';
import { EventDetailScreen } from '@/screens/schedule/EventDetailScreen';
import { EventEditorScreen } from '@/screens/schedule/EventEditorScreen';
import { ScheduleScreen } from '@/screens/schedule/ScheduleScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { StopwatchScreen } from '@/screens/stopwatch/StopwatchScreen';
import { StopwatchSessionScreen } from '@/screens/stopwatch/StopwatchSessionScreen';
import { SyncStatusScreen } from '@/screens/syncStatus/SyncStatusScreen';
import { MediaViewerScreen } from '@/screens/timeline/MediaViewerScreen';
import { PostComposeScreen } from '@/screens/timeline/PostComposeScreen';
import { PostDetailScreen } from '@/screens/timeline/PostDetailScreen';
import { ReportedRepliesScreen } from '@/screens/timeline/ReportedRepliesScreen';
import { TimelineScreen } from '@/screens/timeline/TimelineScreen';

import type { StackScreens, TabParamList } from './types';

export const TAB_SCREENS: Record<keyof TabParamList, ComponentType> = {
  Almanac: AlmanacScreen,
  Locker: LockerScreen,
  Messages: MessagesScreen,
  More: MoreScreen,
  Practice: PracticeScreen,
  Progress: ProgressScreen,
  Schedule: ScheduleScreen,
  Timeline: TimelineScreen,
};

export const SIGN_IN_SCREENS = {
  SignIn: SignInScreen,
  Activation: ActivationScreen,
  ForgotPassword: ForgotPasswordScreen,
} satisfies Partial<StackScreens>;

export const PUSHED_SCREENS: Omit<StackScreens, 'Tabs' | keyof typeof SIGN_IN_SCREENS> = {
  ChangePassword: ChangePasswordScreen,
  ChildClip: ChildClipScreen,
  ChildData: ChildDataScreen,
  ChildLocker: LockerScreen,
  ChildProgress: ProgressScreen,
  ChildRecords: ChildRecordsScreen,
  ClipPlayer: ClipPlayerScreen,
  ClubSettings: ClubSettingsScreen,
  ClubTimeline: TimelineScreen,
  DataExport: DataExportScreen,
  DeletionReceipt: DeletionReceiptScreen,
  DisciplineEditor: DisciplineEditorScreen,
  EventDetail: EventDetailScreen,
  EventEditor: EventEditorScreen,
  FilmCompare: CompareScreen,
  FilmRoom: FilmRoomScreen,
  Leaderboards: LeaderboardsScreen,
  LockerMessage: LockerMessageScreen,
  MarkEntry: MarkEntryScreen,
  MarkSaved: MarkSavedScreen,
  MediaViewer: MediaViewerScreen,
  MemberDetail: MemberDetailScreen,
  MemberEditor: MemberEditorScreen,
  Members: MembersScreen,
  MessageCompose: MessageComposeScreen,
  MessageDetail: MessageDetailScreen,
  PostCompose: PostComposeScreen,
  PostDetail: PostDetailScreen,
  PracticeNotes: PracticeNotesScreen,
  ReportedReplies: ReportedRepliesScreen,
  ResultsImport: ResultsImportScreen,
  RollCall: RollCallScreen,
  RosterImport: RosterImportScreen,
  Settings: SettingsScreen,
  Stopwatch: StopwatchScreen,
  StopwatchSession: StopwatchSessionScreen,
  SyncStatus: SyncStatusScreen,
  Visibility: VisibilityScreen,
};
