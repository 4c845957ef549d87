import { expect, type Locator } from '@playwright/test';

import { readData } from '@/api/client';

import { openApiSession, type TestClub } from './club';
import type { Device } from './Device';
import { API_URL } from './environment';
import { DEMO_MEDIA_DIRECTORY } from './timeline';

const SHORT_OVERLAP_OFFSET_MS = 3900;

type Letter = 'A' | 'B';

/** While held, a club's running renders keep their slots and make no progress. */
export async function setRendersHeld(club: TestClub, isHeld: boolean) {
  const response = await fetch(`${API_URL}/dev/clubs/${club.clubCode}/render-hold`, {
    method: isHeld ? 'PUT' : 'DELETE',
  });
  expect(response.status).toBe(204);
}

/** Requests a render of the two demo clips through the API. */
export async function queueRender(club: TestClub, offsetMs = SHORT_OVERLAP_OFFSET_MS) {
  const { api } = await openApiSession(club, 'admin');
  const { items } = await readData(api.GET('/clips'));
  const [race, practice] = items.filter((clip) => !clip.isComposite);
  await readData(
    api.POST('/render-jobs', { body: { clipA: practice!.id, clipB: race!.id, offsetMs } }),
  );
}

export async function openFilmRoom(device: Device) {
  await device.openFromMore(device.t('film.title'));
}

export function getClipCard(device: Device, title: string) {
  return device.getButton(new RegExp(`^(\\w+ · )?${title},`));
}

export async function pickClips(device: Device, titles = ['Practice stride', 'Race stride']) {
  for (const title of titles) await getClipCard(device, title).click();
}

export function getSurface({ page }: Device, letter: Letter) {
  return page.getByTestId(`pane-${letter}`).getByRole('button', { name: `Clip ${letter}:` });
}

/** Resolves once both videos have loaded. */
export async function openCompare(device: Device) {
  await device.getButton(device.t('film.library.compare')).click();
  await expect(getSurface(device, 'A')).toBeVisible();
  await expect(getSurface(device, 'B')).toBeVisible();
}

export async function chooseVideo(device: Device, fileName: string) {
  await device.getButton(device.t('film.add.title')).first().click();
  const fileChooser = device.page.waitForEvent('filechooser');
  await device.getButton(device.t('film.add.choose')).click();
  await (await fileChooser).setFiles(`${DEMO_MEDIA_DIRECTORY}/${fileName}`);
  await expect(device.getField(device.t('film.details.title'))).toBeVisible();
}

export async function saveClipTitle(device: Device, title: string) {
  await device.getField(device.t('film.details.title')).fill(title);
  await device.getButton(device.t('common.save')).click();
  await expect(device.page.getByRole('dialog')).toHaveCount(0);
}

/** `from` and `to` are fractions of the size of `element`. */
export async function dragAcross(element: Locator, from: [number, number], to: [number, number]) {
  const { x, y, width, height } = (await element.boundingBox())!;
  const { mouse } = element.page();
  await mouse.move(x + from[0] * width, y + from[1] * height);
  await mouse.down();
  await mouse.move(x + to[0] * width, y + to[1] * height, { steps: 6 });
  await mouse.up();
}

export async function pressRepeatedly(device: Device, label: string, pressCount: number) {
  for (let press = 0; press < pressCount; press++)
    await device.getButton(label).dispatchEvent('click');
}
