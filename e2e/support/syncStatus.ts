import type { Device } from './Device';
import {
  chooseVideo,
  dragAcross,
  getSurface,
  openCompare,
  openFilmRoom,
  pickClips,
  saveClipTitle,
} from './film';

/** Goes offline, circles something on the demo's race clip, adds a clip and returns to More. */
export async function queueClipAndDrawing(device: Device, clipTitle: string) {
  await openFilmRoom(device);
  await pickClips(device);
  await openCompare(device);
  await device.goOffline();
  await device.getButton(device.t('film.shapes.circle')).click();
  await dragAcross(getSurface(device, 'B'), [0.61, 0.68], [0.71, 0.68]);
  await device.goBack();
  await chooseVideo(device, 'sprint-practice-30fps.mp4');
  await saveClipTitle(device, clipTitle);
  await device.goBack();
}
