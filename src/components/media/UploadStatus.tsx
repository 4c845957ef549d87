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

/** Says why `upload` waits, how much of it is sent, or why the server refused it. */
export function UploadStatus({ upload }: { upload: PendingUpload }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const activity = useUploadStore((state) => state.activityById[upload.id]);

  if (upload.errorCode) return <InlineError message={translateErrorCode(upload.errorCode)} />;
  if (!isOnline || activity?.state === 'retrying')
    return <StatusLine icon="offline" color="warning" text={t('media.upload.waiting')} />;
  if (!activity)
    return <StatusLine icon="hourglass" color="textSecondary" text={t('media.upload.queued')} />;
  const percent = Math.floor(activity.fraction * 100);
  return (
    <View style={styles.progress}>
      <StatusLine
        icon="uploadOutline"
        color="accent"
        text={percent < 100 ? t('media.upload.progress', { percent }) : t('media.upload.finishing')}
      />
      <ProgressBar fraction={activity.fraction} height={5} />
    </View>
  );
}

interface StatusLineProps {
  icon: IconName;
  color: ColorName;
  text: string;
}

function StatusLine({ icon, color, text }: StatusLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={15} color={color} />
      <Text variant="caption" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
