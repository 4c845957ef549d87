import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type {
  ChildRecordKind,
  Clip,
  DeletionReceipt,
  EventKind,
  PasswordResetInput,
} from '@/api/schema';

export type TabParamList = {
  Practice: undefined;
  Almanac: { athleteId?: string; disciplineId?: string; seasonId?: string } | undefined;
  Messages: undefined;
  Locker: undefined;
  Progress: { disciplineId?: string } | undefined;
  Timeline: undefined;
  Schedule: undefined;
  More: undefined;
};

export type RootStackParamList = {
  SignIn: Partial<PasswordResetInput> | undefined;
  Activation: PasswordResetInput & { isReset?: boolean };
  ForgotPassword: PasswordResetInput;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Settings: undefined;
  ChangePassword: undefined;
  SyncStatus: undefined;

  /** Roll call, notes and stopwatch sessions of any practice or meet. */
  RollCall: { eventId: string };
  PracticeNotes: { eventId: string };
  Stopwatch: { eventId?: string } | undefined;
  StopwatchSession: { sessionId: string };

  /** With `markId`, edits that mark. */
  MarkEntry:
    { eventId?: string; athleteId?: string; disciplineId?: string; markId?: string } | undefined;
  MarkSaved: { markId: string };
  DisciplineEditor: undefined;
  Leaderboards: undefined;

  EventDetail: { eventId: string };
  /** With `eventId`, edits that event. `date` is YYYY-MM-DD. */
  EventEditor: { eventId?: string; kind?: EventKind; date?: string };

  Members: undefined;
  MemberDetail: { memberId: string };
  MemberEditor: { memberId?: string } | undefined;
  Visibility: undefined;
  ClubSettings: undefined;

  RosterImport: undefined;
  ResultsImport: { eventId?: string } | undefined;
  DataExport: undefined;
  ChildData: undefined;
  ChildClip: { athleteId: string; clip: Clip };
  ChildRecords: { athleteId: string; kind: ChildRecordKind };
  DeletionReceipt: { receipt: DeletionReceipt };

  MessageCompose: { recipientId?: string; hasPoll?: boolean } | undefined;
  MessageDetail: { messageId: string };
  LockerMessage: { messageId: string; athleteId: string };
  /** With `uploadId`, edits that refused post. */
  PostCompose: { uploadId?: string } | undefined;
  PostDetail: { postId: string; isReplying?: boolean };
  ReportedReplies: undefined;
  MediaViewer: { postId: string; initialIndex: number };

  FilmRoom: undefined;
  FilmCompare: { clipAId: string; clipBId: string };
  /** With `athleteId`, the clip was opened from that athlete's Locker. */
  ClipPlayer: { clipId: string; athleteId?: string };

  // Staff have no Timeline, Locker or Progress tab, and open those screens from More.
  ClubTimeline: undefined;
  ChildLocker: undefined;
  ChildProgress: TabParamList['Progress'];
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation reads this interface.
    interface RootParamList extends RootStackParamList {}
  }
}
