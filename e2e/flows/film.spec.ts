import { readData } from '@/api/client';

import { createClub, openApiSession } from '../support/club';
import type { Device } from '../support/Device';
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

const VIDEO_JOB_TIMEOUT = { timeout: 90_000 };

/** Returns the frame indexes of the demo clips, of which A has 30 fps and B has 60 fps. */
async function readShownFrames({ page }: Device) {
  const [first, second] = await page
    .locator('video')
    .evaluateAll((videos: HTMLVideoElement[]) => videos.map((video) => video.currentTime));
  return [Math.floor(first! * 30), Math.floor(second! * 60)];
}

test('acceptance 8: a second render waits for the only slot, then starts by itself', async ({
  signIn,
}) => {
  test.slow();
  const club = await createClub('demo', { renderSlots: 1 });
  const device = await signIn(club, 'coach');
  const { page } = device;
  await openFilmRoom(device);
  await expect(device.getText('1 of 1 free')).toBeVisible();
  await pickClips(device);
  await openCompare(device);
  // A short overlap keeps both renders cheap.
  await device.getButton('Unlink the clips').click();
  const scrubber = page.getByRole('slider');
  await scrubber.click({ position: { x: (await scrubber.boundingBox())!.width * 0.9, y: 66 } });
  await device.getButton('Sync here').click();

  await setRendersHeld(club, true);
  await device.getButton('Render', { exact: true }).click();
  await device.getButton('Add to queue').click();
  await device.goBack();
  await expect(page.getByTestId('render-job-running')).toHaveCount(1);
  await expect(page.getByTestId('render-job-queued')).toContainText('number 1 in line');
  await expect(device.getText('0 of 1 free')).toBeVisible();

  await setRendersHeld(club, false);
  await expect(page.getByTestId('render-job-done')).toHaveCount(2, VIDEO_JOB_TIMEOUT);
  await device.getButton(/Ready/).first().click();
  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 1216);
  await device.getButton('Share', { exact: true }).click();
  await device.getButton('Share with 1 athlete').click();
  await expect(device.getText('Shared with Maya Okafor')).toBeVisible();
});

test('a failed render says why, and a retry waits in line until it is cancelled', async ({
  signIn,
}) => {
  const club = await createClub('demo', { renderSlots: 1 });
  await setRendersHeld(club, true);
  await queueRender(club);
  const device = await signIn(club, 'coach');
  const { page } = device;
  await openFilmRoom(device);
  await expect(page.getByTestId('render-job-failed')).toContainText('Failed · stopped partway');

  await device.getButton('Retry:').click();
  await expect(page.getByTestId('render-job-queued')).toContainText('number 1 in line');
  await device.getButton('Cancel:').click();
  await expect(page.getByTestId(/^render-job-/)).toHaveText([/Running/]);
  await setRendersHeld(club, false);
});

test('stepping and playing a 30 fps and a 60 fps clip keeps their offset', async ({ signIn }) => {
  const device = await signIn(await createClub(), 'coach');
  await openFilmRoom(device);
  await pickClips(device);
  await openCompare(device);

  await pressRepeatedly(device, 'Increase the offset', 12);
  await pressRepeatedly(device, 'Next frame', 100);
  expect(await readShownFrames(device)).toEqual([50, 112]);
  await pressRepeatedly(device, 'Previous frame', 100);
  expect(await readShownFrames(device)).toEqual([0, 12]);

  await device.getButton('Play', { exact: true }).click();
  await expect.poll(() => readShownFrames(device), VIDEO_JOB_TIMEOUT).toEqual([113, 239]);
  await expect(device.page.getByTestId('offset')).toHaveText('+0.20 s');
});

test('a drawing on a mirrored clip is saved in frame coordinates, and can be deleted and restored', async ({
  signIn,
}) => {
  const club = await createClub();
  const { api } = await openApiSession(club, 'admin');
  const listNewAnnotations = async () => {
    const { items } = await readData(api.GET('/clips'));
    return items
      .find((clip) => clip.title === 'Practice stride')!
      .annotations.filter(({ atMs }) => atMs === 33);
  };
  const device = await signIn(club, 'coach');
  await openFilmRoom(device);
  await pickClips(device);
  await openCompare(device);

  await pressRepeatedly(device, 'Next frame', 2);
  await getSurface(device, 'A').click();
  await device.getButton('Mirror').click();
  await device.getButton('Arrow').click();
  await dragAcross(getSurface(device, 'A'), [0.2, 0.8], [0.8, 0.2]);
  const points = [
    { x: expect.closeTo(0.8, 1), y: expect.closeTo(0.8, 1) },
    { x: expect.closeTo(0.2, 1), y: expect.closeTo(0.2, 1) },
  ];
  await expect.poll(listNewAnnotations).toMatchObject([{ shape: 'arrow', points }]);

  await getSurface(device, 'A').click();
  await device.getButton('Delete the selected drawing').click();
  await expect.poll(listNewAnnotations).toEqual([]);
  await device.getButton('Undo').click();
  await expect.poll(listNewAnnotations).toMatchObject([{ shape: 'arrow', points }]);
});

test('clips and drawings made with no signal survive a restart and reach the server', async ({
  signIn,
}) => {
  test.slow();
  const club = await createClub('empty');
  const device = await signIn(club, 'admin');
  await openFilmRoom(device);
  await expect(device.getText('No clips yet')).toBeVisible();
  await device.goOffline();
  for (const title of ['First try', 'Second try']) {
    await chooseVideo(device, 'sprint-practice-30fps.mp4');
    await saveClipTitle(device, title);
    await expect(getClipCard(device, title)).toContainText('Waiting for connection');
  }
  await pickClips(device, ['First try', 'Second try']);
  await openCompare(device);
  await expect(device.getButton('Render', { exact: true })).toBeDisabled();
  await device.getButton('Text', { exact: true }).click();
  await getSurface(device, 'B').click();
  await device.getField('Text').fill('"Año": 100%');
  await device.getButton('Add', { exact: true }).click();
  await expect(device.page.getByTestId('annotation-text')).toHaveText('"Año": 100%');

  await device.relaunchApp();
  await device.waitForTabs();
  await device.goOnline();
  const { api } = await openApiSession(club, 'admin');
  await expect
    .poll(async () => (await readData(api.GET('/clips'))).items, VIDEO_JOB_TIMEOUT)
    .toMatchObject([
      { title: 'Second try', annotations: [{ text: '"Año": 100%' }] },
      { title: 'First try', annotations: [] },
    ]);
});

test('a coach tags, filters and deletes clips', async ({ signIn }) => {
  const device = await signIn(await createClub(), 'coach');
  const chooseAthlete = (name: string) => device.page.getByRole('radio', { name }).click();
  await openFilmRoom(device);
  await device.getButton('Options for Maya · Practice stride').click();
  await device.getButton('Edit clip').click();
  await device.getButton('Athlete: Maya Okafor').click();
  await chooseAthlete('Ava Lindqvist');
  await saveClipTitle(device, 'Takeoff');

  await device.getButton('All athletes').click();
  await chooseAthlete('Ava Lindqvist');
  await expect(getClipCard(device, 'Race stride')).toHaveCount(0);
  await device.getButton('Options for Ava · Takeoff').click();
  await device.getButton('Delete', { exact: true }).click();
  await device.getButton('Delete clip').click();
  await expect(device.getText('No clips of this athlete')).toBeVisible();
});

test('a render request has the scrubbed offset and the panned zoom that the coach saw', async ({
  signIn,
}) => {
  const device = await signIn(await createClub(), 'coach');
  const { page } = device;
  await openFilmRoom(device);
  await pickClips(device);
  await openCompare(device);

  await device.getButton('Unlink the clips').click();
  await dragAcross(page.getByRole('slider'), [0.1, 0.4], [0.95, 0.4]);
  await device.getButton('Sync here').click();
  await pressRepeatedly(device, 'Zoom', 2);
  await dragAcross(getSurface(device, 'A'), [0.05, 0.5], [0.95, 0.5]);
  const request = page.waitForRequest(
    (sent) => sent.url().endsWith('/render-jobs') && sent.method() === 'POST',
  );
  await device.getButton('Render', { exact: true }).click();

  expect((await request).postDataJSON()).toMatchObject({
    offsetMs: expect.closeTo(-3800, -2),
    layout: 'sideBySide',
    alignmentA: { zoom: 2, center: { x: 0.25, y: expect.closeTo(0.5, 1) } },
    alignmentB: { zoom: 1 },
  });
});

test('a guardian plays a shared clip from the Locker, which marks it read', async ({ signIn }) => {
  const device = await signIn(await createClub(), 'guardian');
  const card = device.getButton('Race stride');
  await expect(card).toContainText('New');
  await card.click();
  await expect(device.page.locator('video')).not.toHaveJSProperty('currentTime', 0);
  await device.getButton('Go to the start').click();
  await expect(device.page.getByTestId('annotation-text')).toHaveText('Hold this line');

  await device.goBack();
  await expect(card).not.toContainText('New');
});

test('a drawing is deleted from the list of drawings', async ({ signIn }) => {
  const coach = await signIn(await createClub('demo'), 'coach');
  await openFilmRoom(coach);
  await pickClips(coach);
  await openCompare(coach);
  await coach.getButton('List', { exact: true }).click();

  await coach.getButton(coach.t('film.drawings.delete', { name: 'Up too early' })).click();

  await expect(coach.page.getByRole('dialog')).not.toContainText('Up too early');
});
