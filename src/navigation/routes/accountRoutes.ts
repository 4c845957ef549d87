import { ChangePasswordScreen } from '@/screens/auth/ChangePasswordScreen';
import { MoreScreen } from '@/screens/more/MoreScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import type { AreaRoutes } from '../types';

export const accountRoutes: AreaRoutes = {
  tabs: { More: MoreScreen },
  stack: { Settings: SettingsScreen, ChangePassword: ChangePasswordScreen },
};
