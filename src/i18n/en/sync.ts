export const sync = {
  loadFailed: 'Couldn’t load your club',
  errors: { save_failed: 'That wasn’t saved. Free up some space on this phone and try again.' },
};
