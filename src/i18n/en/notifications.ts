export const notifications = {
  title: 'Notifications',
  channelName: 'Club updates',
  categories: {
    announcements: { title: 'Announcements', caption: 'Club news and schedule changes' },
    results: { title: 'Results', caption: 'New marks and personal records' },
    messages: { title: 'Messages', caption: 'Coach notes, polls and clips' },
  },
  offTitle: 'Notifications are off on this phone',
  offMessage: 'Allow them to hear about a canceled practice or a new PR right away.',
  allow: 'Allow notifications',
  openSettings: 'Open settings',
  notRegistered: 'These choices haven’t reached your club’s server yet. We’ll keep trying.',
};
