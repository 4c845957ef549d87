import { captureQueryStates } from '../support/captureQueryStates';
import { captureScreen, LOCALES } from '../support/captureScreen';
import { createClub } from '../support/club';
import { linkCoachAsGuardian } from '../support/messages';
import type {} from '../support/push';
import { expect, test } from '../support/test';

const QUESTION = 'How are you getting to County Championships on Saturday?';
const OPTIONS = ['Team bus, 7:00 AM', 'With my family', 'I need a carpool'];

for (const locale of LOCALES) {
  test(`messages in ${locale}`, async ({ signIn }) => {
    const device = await signIn(await createClub('demo'), 'coach', { locale });
    const { t } = device;
    await captureQueryStates(device, {
      name: 'messages',
      pathPattern: '/messages?*',
      openScreen: () => device.openTab('Messages'),
    });
    await expect(device.getText(QUESTION)).toBeVisible();
    await captureScreen(device, 'messages-list');

    await expect(device.page.getByTestId('message-pane')).toBeHidden();
    await device.getText(QUESTION).click();
    await expect(device.getButton(t('messages.detail.remind'))).toBeVisible();
    await captureScreen(device, 'messages-poll-detail');
    await device.getButton('With my family').click();
    await captureScreen(device, 'messages-voters');
    await device.getButton(t('common.close'), { exact: true }).click();
    await device.goBack();

    await captureQueryStates(device, {
      name: 'messages-detail',
      pathPattern: '/messages/*',
      openScreen: () => device.getText('Bring spikes').click(),
    });
    await expect(device.getButton(t('messages.detail.remind'))).toBeVisible();
    await captureScreen(device, 'messages-detail');
    await device.goBack();

    await device.getButton(t('common.search'), { exact: true }).click();
    await device.getField(t('messages.search')).fill('javelin');
    await expect(device.getText(t('messages.noMatchesTitle'))).toBeVisible();
    await captureScreen(device, 'messages-no-matches');
  });

  test(`message composer in ${locale}`, async ({ signIn }) => {
    const device = await signIn(await createClub('demo'), 'coach', { locale });
    const { t, page } = device;
    await device.openTab('Messages');
    await device.getButton(t('messages.new')).click();
    await device.getField(t('messages.compose.body')).fill(QUESTION);
    await captureScreen(device, 'messages-compose');

    await device.getButton(t('messages.poll.add')).click();
    await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
    await device.getButton(t('messages.poll.closesOptional')).click();
    await device.getButton(t('messages.poll.addOption')).click();
    for (const [index, option] of OPTIONS.entries())
      await device.getField(t('messages.poll.option', { number: index + 1 })).fill(option);
    await captureScreen(device, 'messages-compose-poll');

    await device.getButton(t('messages.poll.attach')).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.getByRole('radio', { name: t('messages.filters.direct') }).click();
    await page.getByRole('radio', { name: 'Caleb Brooks' }).click();
    await device.goOffline();
    await device.getButton(t('messages.compose.send')).click();
    await expect(page.getByRole('alert')).toBeVisible();
    await captureScreen(device, 'messages-compose-failed');
  });

  test(`no messages and denied notifications in ${locale}`, async ({ openDevice }) => {
    const club = await createClub('empty');
    const device = await openDevice({ locale });
    await expect(device.getField(device.t('auth.clubCode'))).toBeVisible();
    await device.page.evaluate(() => void (fakePushGateway.permission = 'denied'));
    await device.submitSignIn(club.clubCode, club.emails.admin, club.password);
    await device.openTab('Messages');
    await expect(device.getText(device.t('messages.emptyTitle'))).toBeVisible();
    await captureScreen(device, 'messages-empty');

    await device.openFromMore(device.t('more.settings') + '$');
    await expect(device.getButton(device.t('notifications.openSettings'))).toBeVisible();
    await captureScreen(device, 'notifications-denied');
  });

  test(`locker of a coach's child in ${locale}`, async ({ signIn }) => {
    const club = await createClub('demo');
    await linkCoachAsGuardian(club, 'Theo Okafor');
    const device = await signIn(club, 'coach', { locale });
    await device.openFromMore(device.t('more.childLocker.title'));
    await expect(device.getText(QUESTION)).toBeVisible();
    await captureScreen(device, 'locker-staff-child');
  });

  test(`an athlete’s locker in ${locale}`, async ({ openDevice }) => {
    const club = await createClub('demo');
    const device = await openDevice({ locale });
    await captureQueryStates(device, {
      name: 'locker',
      pathPattern: '/lockers/*/messages',
      openScreen: () => device.submitSignIn(club.clubCode, club.emails.athlete, club.password),
    });
    await expect(device.getText(QUESTION)).toBeVisible();
    await device.goOffline();
    await captureScreen(device, 'locker-athlete-offline');
  });

  test(`empty locker in ${locale}`, async ({ signIn }) => {
    const device = await signIn(await createClub('demo'), 'guardian', { locale });
    await expect(device.getText(QUESTION)).toBeVisible();
    await device.page.route('**/lockers/*/messages', (route) =>
      route.fulfill({ json: { items: [], nextCursor: null } }),
    );
    await device.page.getByRole('radio', { name: /^Theo/ }).click();
    await expect(device.getText(device.t('locker.emptyTitle'))).toBeVisible();
    await captureScreen(device, 'locker-empty');
  });

  test(`a guardian’s locker in ${locale}`, async ({ signIn }) => {
    const device = await signIn(await createClub('demo'), 'guardian', { locale });
    await expect(device.getText(QUESTION)).toBeVisible();
    await captureScreen(device, 'locker');

    await device.page.getByRole('radio', { name: 'With my family' }).click();
    await expect(device.getText(device.t('locker.changeVoteHint'))).toBeVisible();
    await captureScreen(device, 'locker-voted');

    await device.getText('Your first three steps').click();
    await captureScreen(device, 'locker-note');
    await device.goBack();

    await device.getText('Which color').click();
    await captureScreen(device, 'locker-closed-poll');
  });
}
