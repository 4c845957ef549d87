import type { en } from '@/i18n/en';
import type { RootStackParamList } from '@/navigation/types';
import type { Hue } from '@/theme/colors';
import type { IconName } from '@/theme/icons';

type Destination = {
  [Name in keyof RootStackParamList]: { screen: Name; params?: RootStackParamList[Name] };
}[keyof RootStackParamList];

/** Each key also names the entry's title and subtitle in the `more` translations. */
export const MENU_ENTRIES = {
  filmRoom: { icon: 'film', hue: 'relays', screen: 'FilmRoom' },
  timeline: { icon: 'timeline', hue: 'hurdles', screen: 'ClubTimeline' },
  leaderboards: { icon: 'trophy', hue: 'personalRecord', screen: 'Leaderboards' },
  members: { icon: 'members', hue: 'sprints', screen: 'Members' },
  rosterImport: { icon: 'document', hue: 'distance', screen: 'RosterImport' },
  resultsImport: { icon: 'medal', hue: 'personalRecord', screen: 'ResultsImport' },
  dataExport: { icon: 'share', hue: 'relays', screen: 'DataExport' },
  visibility: { icon: 'eye', hue: 'jumps', screen: 'Visibility' },
  addMeet: { icon: 'flag', hue: 'throws', screen: 'EventEditor', params: { kind: 'meet' } },
  clubSettings: { icon: 'options', hue: 'accent', screen: 'ClubSettings' },
  childLocker: { icon: 'locker', hue: 'jumps', screen: 'ChildLocker' },
  childProgress: { icon: 'chart', hue: 'sprints', screen: 'ChildProgress' },
  childData: { icon: 'admin', hue: 'sprints', screen: 'ChildData' },
} satisfies { [Key in keyof typeof en.more]?: Destination & { icon: IconName; hue: Hue } };

export type MenuEntryKey = keyof typeof MENU_ENTRIES;
