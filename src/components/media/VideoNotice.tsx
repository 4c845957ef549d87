import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useTheme } from '@/theme/ThemeContext';

import { MediaScrim } from './MediaScrim';

const MESSAGE_KEYS = {
  loading: 'common.loading',
  processing: 'media.processing',
  failed: 'media.unplayable',
  error: 'media.videoLoadFailed',
} as const;

interface VideoNoticeProps {
  status: keyof typeof MESSAGE_KEYS;
  onRetry?: () => void;
}

/** Covers a picture with the reason why its video does not play. */
export function VideoNotice({ status, onRetry }: VideoNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <MediaScrim>
      {status === 'failed' && <Icon name="alert" size={24} color="danger" />}
      {status === 'error' && <Icon name="offline" size={24} color="warning" />}
      {(status === 'loading' || status === 'processing') && (
        <ActivityIndicator aria-hidden color={colors.onMedia} />
      )}
      <Text variant="label" align="center">
        {t(MESSAGE_KEYS[status])}
      </Text>
      {status === 'error' && onRetry && (
        <TextButton label={t('common.retry')} icon="retry" onPress={onRetry} />
      )}
    </MediaScrim>
  );
}
