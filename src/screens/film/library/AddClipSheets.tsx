import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClipDetails } from '@/api/schema';
import { PermissionDeniedSheet } from '@/components/media/PermissionDeniedSheet';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useMediaPicker } from '@/hooks/useMediaPicker';
import type { LocalMedia } from '@/lib/media';
import type { PickerSource } from '@/platform/mediaTypes';
import { enqueueUpload } from '@/services/uploads/uploads';

import { ClipDetailsSheet } from './ClipDetailsSheet';

interface AddClipSheetsProps {
  isOpen: boolean;
  onClose: () => void;
  defaultAthleteId: string | undefined;
  onAdded: (details: ClipDetails) => void;
}

/** Records or picks a video, asks for its title and athlete, and puts it in the upload queue. */
export function AddClipSheets({
  isOpen,
  onClose,
  defaultAthleteId,
  onAdded,
}: AddClipSheetsProps): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormatter();
  const picker = useMediaPicker();
  const [draft, setDraft] = useState<{ file: LocalMedia; details: ClipDetails }>();
  const [sheet, setSheet] = useState<'details' | 'discard'>();

  async function pickVideo(source: PickerSource): Promise<void> {
    const title = t('film.add.defaultTitle', { time: formatInstant(Date.now(), 'time') });
    const details = { title, athleteId: defaultAthleteId };
    const [file] = await picker.pickMedia(
      { target: { type: 'clip', ...details }, files: [] },
      { source, kinds: ['video'] },
    );
    onClose();
    if (!file) return;
    setDraft({ file, details });
    setSheet('details');
  }

  async function addClip(file: LocalMedia, details: ClipDetails): Promise<void> {
    await enqueueUpload({ target: { type: 'clip', ...details }, files: [file] });
    setSheet(undefined);
    onAdded(details);
  }

  return (
    <>
      <BottomSheet
        isOpen={isOpen}
        onClose={onClose}
        title={t('film.add.title')}
        subtitle={t('film.add.subtitle')}
      >
        <PrimaryButton
          label={t('film.add.record')}
          icon="video"
          isDisabled={picker.isPicking}
          onPress={() => void pickVideo('camera')}
        />
        <Button
          label={t('film.add.choose')}
          icon="images"
          isSubmitting={picker.isPicking}
          onPress={() => void pickVideo('library')}
        />
      </BottomSheet>
      <PermissionDeniedSheet picker={picker} />
      {draft && (
        <ClipDetailsSheet
          key={draft.file.uri}
          isOpen={sheet === 'details'}
          // A recording is not in the photo library, so closing the sheet would lose it.
          onClose={() => setSheet('discard')}
          title={t('film.add.detailsTitle')}
          initialDetails={draft.details}
          onSubmit={(details) => addClip(draft.file, details)}
        />
      )}
      <ConfirmSheet
        isOpen={sheet === 'discard'}
        onClose={() => setSheet('details')}
        title={t('film.add.discardTitle')}
        message={t('film.add.discardMessage')}
        cancelLabel={t('common.keepEditing')}
        action={{
          label: t('common.discard'),
          icon: 'delete',
          hue: 'danger',
          onPress: () => setSheet(undefined),
        }}
      />
    </>
  );
}
