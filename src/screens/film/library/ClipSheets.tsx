import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteClip, updateClip } from '@/api/clips';
import { getErrorMessage } from '@/api/errors';
import { UploadStatus } from '@/components/media/UploadStatus';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconTile } from '@/components/ui/IconTile';
import { InlineError } from '@/components/ui/InlineError';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { usePendingUploads } from '@/hooks/usePendingUploads';
import type { LibraryClip } from '@/lib/film/clips';
import { discardUpload, retryUpload } from '@/services/uploads/uploads';
import { showErrorToast } from '@/stores/toastStore';
import type { Hue } from '@/theme/colors';
import type { IconName } from '@/theme/icons';

import { ClipDetailsSheet } from './ClipDetailsSheet';
import { ShareClipSheet } from '../ShareClipSheet';
import { useClipTitleFormatter } from '../useClipTitleFormatter';

/** `clip` stays after `sheet` is cleared, so that the closing sheet keeps its content. */
export interface ClipSheetState {
  clip: LibraryClip;
  sheet?: 'menu' | 'share' | 'edit' | 'delete';
}

interface ClipSheetsProps {
  state: ClipSheetState;
  onChange: (state: ClipSheetState) => void;
  onDeleted: (clipId: string) => void;
}

/** The menu of one clip, and the sheet of each of its actions. */
export function ClipSheets({
  state: { clip, sheet },
  onChange,
  onDeleted,
}: ClipSheetsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = useClipTitleFormatter()(clip);
  // The upload can finish while a sheet is open.
  const upload = usePendingUploads('clip').find(({ id }) => id === clip.id);
  const isPlayable = clip.media.state !== 'failed';
  const deletion = useMutation({
    mutationFn: () => (upload ? discardUpload(clip.id) : deleteClip(clip.id)),
    onSuccess: () => onDeleted(clip.id),
  });

  function closeSheet(): void {
    deletion.reset();
    onChange({ clip });
  }

  function playClip(): void {
    closeSheet();
    navigation.navigate('ClipPlayer', { clipId: clip.id });
  }

  function retryClipUpload(): void {
    closeSheet();
    retryUpload(clip.id).catch(showErrorToast);
  }

  function renderAction(
    label: string,
    icon: IconName,
    onPress: () => void,
    hue: Hue = 'relays',
  ): ReactElement {
    return (
      <ListRow
        title={label}
        leading={<IconTile icon={icon} hue={hue} />}
        hasChevron={false}
        onPress={onPress}
      />
    );
  }

  return (
    <>
      <BottomSheet isOpen={sheet === 'menu'} onClose={closeSheet} title={title}>
        {upload && <UploadStatus upload={upload} />}
        {!isPlayable && <InlineError message={t('film.errors.clip_unreadable')} />}
        <ListCard>
          {isPlayable && renderAction(t('film.menu.watch'), 'play', playClip)}
          {upload?.errorCode && renderAction(t('film.menu.retryUpload'), 'retry', retryClipUpload)}
          {!upload &&
            isPlayable &&
            renderAction(
              t(clip.sharedWith.length > 0 ? 'film.menu.changeSharing' : 'film.share.title'),
              'share',
              () => onChange({ clip, sheet: 'share' }),
            )}
          {!upload &&
            renderAction(t('film.menu.edit'), 'edit', () => onChange({ clip, sheet: 'edit' }))}
          {renderAction(
            t('common.delete'),
            'delete',
            () => onChange({ clip, sheet: 'delete' }),
            'danger',
          )}
        </ListCard>
      </BottomSheet>
      <ShareClipSheet clip={clip} isOpen={sheet === 'share'} onClose={closeSheet} />
      <ClipDetailsSheet
        key={clip.id}
        isOpen={sheet === 'edit'}
        onClose={closeSheet}
        title={t('film.menu.edit')}
        initialDetails={clip}
        onSubmit={(details) => updateClip(clip.id, details).then(closeSheet)}
      />
      <ConfirmSheet
        isOpen={sheet === 'delete'}
        onClose={closeSheet}
        title={t('film.menu.deleteTitle')}
        subtitle={title}
        message={t(upload ? 'film.menu.deleteUploadMessage' : 'film.menu.deleteMessage')}
        error={deletion.error ? getErrorMessage(deletion.error) : undefined}
        action={{
          label: t('film.menu.confirmDelete'),
          icon: 'delete',
          hue: 'danger',
          isSubmitting: deletion.isPending,
          onPress: () => deletion.mutate(undefined, { onSuccess: closeSheet }),
        }}
      />
    </>
  );
}
