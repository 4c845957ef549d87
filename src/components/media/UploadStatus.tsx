import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { InlineError } from '@/components/ui/InlineError';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { translateErrorCode } from '@/i18n/translateErrorCode';
import type { PendingUpload } from '@/lib/uploads';
import { useUploadStore } from '@/stores/uploadStore';
import type { ColorName } from '@/theme/colors';
import type { IconName } from '@/theme/icons';

interface UploadStatusProps {
  upload: PendingUpload;
  /** Centers the text under its icon and omits the reason of a refusal, to fit over a thumbnail. */
  isOverlay?: boolean;
}

/** Says why `upload` waits, how much of it is sent, or why the server refused it. */
export function UploadStatus({ upload, isOverlay = false }: UploadStatusProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const activity = useUploadStore((state) => state.activityById[upload.id]);

  function renderStatus(icon: IconName, color: ColorName, text: string): ReactElement {
    return (
      <View style={isOverlay ? styles.stack : styles.line}>
        <Icon name={icon} size={isOverlay ? 20 : 15} color={color} />
        <Text
          variant={isOverlay ? 'label' : 'caption'}
          color={color}
          align={isOverlay ? 'center' : 'left'}
          maxFontSizeMultiplier={isOverlay ? 1.2 : 2}
          style={styles.text}
        >
          {text}
        </Text>
      </View>
    );
  }

  if (upload.errorCode)
    return isOverlay ? (
      renderStatus('alert', 'danger', t('media.upload.refused'))
    ) : (
      <InlineError message={translateErrorCode(upload.errorCode)} />
    );
  if (!isOnline || activity?.state === 'retrying')
    return renderStatus('offline', 'warning', t('media.upload.waiting'));
  if (!activity) return renderStatus('hourglass', 'textSecondary', t('media.upload.queued'));
  const percent = Math.floor(activity.fraction * 100);
  const progressText =
    percent < 100 ? t('media.upload.progress', { percent }) : t('media.upload.finishing');
  return (
    <View style={styles.progress}>
      {renderStatus('uploadOutline', 'accent', progressText)}
      <ProgressBar fraction={activity.fraction} height={5} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  stack: { alignItems: 'center', gap: 2 },
  text: { flexShrink: 1 },
});
