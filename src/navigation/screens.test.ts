import { PUSHED_SCREEN_LOADERS, SIGN_IN_SCREEN_LOADERS, TAB_SCREEN_LOADERS } from './screens';

// jest-expo has no mock of this native module.
jest.mock('expo-video', () => ({}));

const loaders = { ...TAB_SCREEN_LOADERS, ...SIGN_IN_SCREEN_LOADERS, ...PUSHED_SCREEN_LOADERS };

test.each(Object.entries(loaders))('the loader of %s returns a component', (_name, loadScreen) => {
  expect(loadScreen()).toEqual(expect.any(Function));
});
