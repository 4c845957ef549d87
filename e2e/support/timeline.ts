import type { FileChooser } from '@playwright/test';

import type { Device } from './Device';

export const DEMO_MEDIA_DIRECTORY = 'server/dev/seed/demomedia';
export const DEMO_PHOTO = `${DEMO_MEDIA_DIRECTORY}/hurdles.jpg`;
export const DEMO_VIDEO = `${DEMO_MEDIA_DIRECTORY}/sprint-practice-30fps.mp4`;
export const MISLABELED_PHOTO = {
  name: 'results.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('%PDF-1.7'),
};
export const RELAY_POST_TEXT = 'Three clean handoffs!';

export function getPost({ page }: Device, text: string) {
  return page.getByTestId('post').filter({ hasText: text, visible: true });
}

export async function openStaffTimeline(device: Device) {
  await device.openFromMore(device.t('more.timeline.title'));
}

export async function startPost(device: Device, body: string) {
  await device.getButton(device.t('timeline.newPost')).click();
  await device.getField(device.t('timeline.compose.body')).fill(body);
}

export async function attachFiles(device: Device, files: Parameters<FileChooser['setFiles']>[0]) {
  const fileChooser = device.page.waitForEvent('filechooser');
  await device.getButton(device.t('timeline.compose.library')).click();
  await (await fileChooser).setFiles(files);
}
