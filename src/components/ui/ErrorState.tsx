import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, isNetworkError, isUnauthorizedError } from '@/api/errors';
import { useSessionRenewal } from '@/hooks/useSessionRenewal';

import { EmptyState } from './EmptyState';
import { Text } from './Text';

interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
  caption?: string;
}

/** The full-screen error, for a screen that has nothing cached. */
export function ErrorState({
  title,
  error,
  onRetry,
  isRetrying,
  caption,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const renewSession = useSessionRenewal();
  const isUnreachable = isNetworkError(error);
  return (
    <EmptyState
      hue="danger"
      icon={isUnreachable ? 'offline' : 'alert'}
      title={title}
      message={isUnreachable ? t('common.unreachableMessage') : getErrorMessage(error)}
      action={
        isUnauthorizedError(error)
          ? { label: t('sync.signInAgain'), icon: 'arrowForward', onPress: renewSession }
          : {
              label: t('common.tryAgain'),
              icon: 'retry',
              onPress: onRetry,
              isSubmitting: isRetrying,
            }
      }
    >
      {caption ? (
        <Text variant="bodySmall" color="textSecondary" align="center">
          {caption}
        </Text>
      ) : null}
    </EmptyState>
  );
}
