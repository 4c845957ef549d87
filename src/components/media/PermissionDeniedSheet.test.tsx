import { fireEvent, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { Button } from 'react-native';

import { useMediaPicker } from '@/hooks/useMediaPicker';
import type { UploadDraft } from '@/lib/uploads';
import type { PickerSource } from '@/platform/mediaTypes';
import { installMemoryServices } from '@test/memoryServices';
import { renderScreen } from '@test/renderScreen';

import { PermissionDeniedSheet } from './PermissionDeniedSheet';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => undefined) }));

const DRAFT: UploadDraft = { target: { type: 'clip', title: 'Takeoff' }, files: [] };

function pickWithoutPermission(source: PickerSource): void {
  function PickerScreen(): ReactElement {
    const picker = useMediaPicker();
    return (
      <>
        <Button
          title="Pick"
          onPress={() => picker.pickMedia(DRAFT, { source, kinds: ['photo'] })}
        />
        {/* The Jest mock of the sheet shows its content while it is closed too. */}
        {picker.deniedSource && <PermissionDeniedSheet picker={picker} />}
      </>
    );
  }
  installMemoryServices({
    mediaPicker: {
      requestPermission: async () => false,
      pickMedia: async () => [],
      recoverCameraFiles: async () => [],
    },
  });
  renderScreen(PickerScreen);
  fireEvent.press(screen.getByRole('button'));
}

test.each([
  ['camera', 'Camera access is off'],
  ['library', 'Photo access is off'],
] as const)('explains a denied %s permission', async (source, expectedTitle) => {
  pickWithoutPermission(source);
  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('links to the system settings', async () => {
  pickWithoutPermission('camera');
  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalledTimes(1);
});
