export const settings = {
  title: 'Settings',
  language: 'Language',
  theme: 'Theme',
  automatic: 'Automatic',
  dark: 'Dark',
  light: 'Light',
  account: 'Account',
  signOut: 'Sign out',
  signOutTitle: 'Sign out of this phone?',
  signOutMessage:
    'Club data is removed from this phone. Changes that haven’t synced stay, and are sent the next time you sign in.',
  version: 'Splitline {{version}}',
};
