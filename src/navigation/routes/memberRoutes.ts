import { ClubSettingsScreen } from '@/screens/club/ClubSettingsScreen';
import { VisibilityScreen } from '@/screens/club/VisibilityScreen';
import { MemberDetailScreen } from '@/screens/members/MemberDetailScreen';
import { MemberEditorScreen } from '@/screens/members/MemberEditorScreen';
import { MembersScreen } from '@/screens/members/MembersScreen';

import type { AreaRoutes } from '../types';

export const memberRoutes: AreaRoutes = {
  stack: {
    Members: MembersScreen,
    MemberDetail: MemberDetailScreen,
    MemberEditor: MemberEditorScreen,
    Visibility: VisibilityScreen,
    ClubSettings: ClubSettingsScreen,
  },
};
