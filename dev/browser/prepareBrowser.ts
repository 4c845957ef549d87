import { TextInput } from 'react-native';

declare function CanvasKitInit(): Promise<unknown>;

/** Supplies what the phone has natively and react-native-web lacks. */
export async function prepareBrowser(): Promise<void> {
  // BottomSheetTextInput calls currentlyFocusedInput on blur.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });
  // Text fields draw their own focus border.
  document.head.append(
    Object.assign(document.createElement('style'), {
      textContent: 'input, textarea { outline: none; }',
    }),
  );
  // expo-video drops the promise of video.play(), which rejects when the video is paused or removed first.
  window.addEventListener('unhandledrejection', (event) => {
    if (String(event.reason).includes('play() request was interrupted')) event.preventDefault();
  });

  // Skia reads globalThis.CanvasKit when the first screen with a chart opens.
  await new Promise((onload, onerror) => {
    document.head.append(
      Object.assign(document.createElement('script'), { src: '/canvaskit.js', onload, onerror }),
    );
  });
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit() });
}
