import { captureQueryStates } from '../support/captureQueryStates';
import { captureScreen, LOCALES } from '../support/captureScreen';
import { createClub } from '../support/club';
import { closeSheet } from '../support/clubScreens';
import { VIEWPORTS } from '../support/environment';
import {
  chooseVideo,
  dragAcross,
  getClipCard,
  getSurface,
  openCompare,
  openFilmRoom,
  pickClips,
  pressRepeatedly,
  queueRender,
  saveClipTitle,
  setRendersHeld,
} from '../support/film';
import { expect, test } from '../support/test';

// Compare has a further layout for each of these.
const ROTATED_VIEWPORTS = {
  landscapePhone: { width: 844, height: 390 },
  portraitTablet: { width: 1024, height: 1366 },
};

for (const locale of LOCALES) {
  test(`film room in ${locale}`, async ({ signIn }) => {
    test.slow();
    const club = await createClub('demo', { renderSlots: 2 });
    await queueRender(club, -200);
    const device = await signIn(club, 'coach', { locale });
    const { t, page } = device;
    await openFilmRoom(device);
    await pickClips(device);
    await expect(page.getByTestId('render-job-done')).toBeVisible({ timeout: 90_000 });
    await captureScreen(device, 'film-room');

    await page.getByTestId('render-job-done').getByRole('button').first().click();
    await expect(page.locator('video')).not.toHaveJSProperty('currentTime', 0);
    await device.getButton(t('film.playback.restart')).click();
    await captureScreen(device, 'film-player');
    await device.getButton(t('common.share'), { exact: true }).click();
    await captureScreen(device, 'film-share');
    await device.getButton(t('common.close')).click();
    await device.goBack();

    await setRendersHeld(club, true);
    for (let jobCount = 0; jobCount < 3; jobCount++) await queueRender(club);
    await expect(page.getByTestId('render-job-queued')).toBeVisible();
    // A browser caches no poster, so the cards move while they can still load theirs.
    await page.route('**/media/upload*', (route) => route.abort());
    await chooseVideo(device, 'sprint-practice-30fps.mp4');
    await saveClipTitle(device, 'Takeoff');
    await expect(getClipCard(device, 'Practice stride').locator('img').first()).toBeVisible();
    await device.goOffline();
    await setRendersHeld(club, false);
    await captureScreen(device, 'film-room-offline');
    await device.getButton(t('film.library.options', { title: 'Maya · Race stride' })).click();
    await captureScreen(device, 'film-clip-menu');
  });

  test(`failed render in ${locale}`, async ({ signIn }) => {
    const device = await signIn(await createClub(), 'coach', { locale });
    const failedJob = device.page.getByTestId('render-job-failed');
    await openFilmRoom(device);
    await failedJob.getByRole('button').first().click();
    await captureScreen(device, 'film-remove-render');
    await device.getButton(device.t('common.remove'), { exact: true }).click();
    await expect(failedJob).toHaveCount(0);
  });

  test(`a club’s first clips in ${locale}`, async ({ signIn }) => {
    const device = await signIn(await createClub('empty'), 'admin', { locale });
    const { t } = device;
    await captureQueryStates(device, {
      name: 'film-room',
      pathPattern: '/clips',
      openScreen: () => openFilmRoom(device),
    });
    await expect(device.getText(t('film.library.emptyTitle'))).toBeVisible();
    await captureScreen(device, 'film-room-empty');
    await device.getButton(t('film.add.title')).first().click();
    await captureScreen(device, 'film-add-clip');
    await closeSheet(device);

    await device.goOffline();
    await chooseVideo(device, 'sprint-practice-30fps.mp4');
    await captureScreen(device, 'film-new-clip');
    await saveClipTitle(device, 'First try');
    await chooseVideo(device, 'sprint-meet-60fps.mp4');
    await saveClipTitle(device, 'Second try');
    await pickClips(device, ['First try', 'Second try']);
    await openCompare(device);
    await expect(device.page.getByRole('slider').locator('img').last()).toBeVisible();
    await captureScreen(device, 'film-compare-offline');
    await device.getButton(t('film.shapes.text'), { exact: true }).click();
    await getSurface(device, 'B').click();
    await captureScreen(device, 'film-compare-text');
  });

  test(`shared clip in ${locale}`, async ({ signIn }) => {
    const device = await signIn(await createClub(), 'athlete', { locale });
    const { t, page } = device;
    await expect(device.getButton('Race stride')).toBeVisible();
    await device.goOffline();
    await device.getButton('Race stride').click();
    await expect(device.getText(t('media.videoLoadFailed'))).toBeVisible();
    await captureScreen(device, 'film-player-offline');

    await device.goOnline();
    await expect(page.locator('video')).not.toHaveJSProperty('currentTime', 0);
    await device.getButton(t('film.playback.restart')).click();
    await expect(page.getByRole('slider').locator('img').last()).toBeVisible();
    await captureScreen(device, 'film-player-athlete');
  });

  test(`compare in ${locale}`, async ({ signIn }) => {
    test.slow();
    const device = await signIn(await createClub('demo', { renderSlots: 3 }), 'coach', { locale });
    const { t, page } = device;
    await openFilmRoom(device);
    await pickClips(device);
    await openCompare(device);
    await pressRepeatedly(device, t('film.align.decreaseOffset'), 12);
    await device.getButton(t('film.shapes.circle')).click();
    await dragAcross(getSurface(device, 'B'), [0.61, 0.68], [0.71, 0.68]);
    await captureScreen(device, 'film-compare');

    for (const [size, viewport] of Object.entries(ROTATED_VIEWPORTS)) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(1000);
      await page.screenshot({ path: `screenshots/film-compare.${locale}.${size}.png` });
    }
    await page.setViewportSize(VIEWPORTS.phone);

    await device.getButton(t('film.align.mirror')).click();
    await device.getButton(t('film.align.zoom')).click();
    await getSurface(device, 'A').click();
    await device.getButton(t('film.align.rotate')).click();
    await device.getButton(t('film.playback.unlink')).click();
    await captureScreen(device, 'film-compare-align');
    await device.getButton(t('film.draw.list')).click();
    await captureScreen(device, 'film-compare-drawings');
  });
}
