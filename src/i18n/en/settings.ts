export const settings = {
  title: 'Settings',
  language: 'Language',
  theme: 'Appearance',
  automatic: 'Match phone',
  dark: 'Dark',
  light: 'Light',
  privacy: 'Privacy',
  signOut: 'Sign out',
  signOutTitle: 'Sign out of this phone?',
  signOutMessage:
    'Club data is removed from this phone. Changes that haven’t synced stay, and are sent the next time you sign in.',
  version: 'Splitline {{version}}',
};
