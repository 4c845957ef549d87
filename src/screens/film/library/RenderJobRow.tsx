import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getClipQuery } from '@/api/clips';
import { deleteRenderJob, retryRenderJob } from '@/api/renders';
import type { Clip, RenderJob, RenderState } from '@/api/schema';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { formatVideoDuration } from '@/lib/media';
import { showErrorToast } from '@/stores/toastStore';
import type { Hue } from '@/theme/colors';
import type { IconName } from '@/theme/icons';

import { RowWithActions } from '../RowWithActions';
import { useClipTitleFormatter } from '../useClipTitleFormatter';

const TILES_BY_STATE: Record<RenderState, { icon: IconName; hue: Hue }> = {
  queued: { icon: 'hourglass', hue: 'neutral' },
  running: { icon: 'film', hue: 'relays' },
  failed: { icon: 'alert', hue: 'danger' },
  done: { icon: 'checkCircle', hue: 'accent' },
};

export interface RenderJobHandlers {
  onShare: (clip: Clip) => void;
  onRemove: (job: RenderJob) => void;
}

export function RenderJobRow({
  job,
  onShare,
  onRemove,
}: RenderJobHandlers & { job: RenderJob }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const title = useClipTitleFormatter()(job);
  const action = useMutation({
    mutationFn: (run: () => Promise<unknown>) => run(),
    onError: showErrorToast,
  });
  const { id, state, outputClipId } = job;
  const tile = TILES_BY_STATE[state];

  const status = t(`film.jobs.${state}`, {
    position: job.queuePosition,
    percent: Math.floor(job.progress * 100),
    reason: job.failureCode && t(`film.jobs.failures.${job.failureCode}`),
    duration: formatVideoDuration(job.outputDurationMs ?? 0),
  });

  function renderAction(label: string, icon: IconName, run: () => Promise<unknown>): ReactElement {
    return (
      <TextButton
        label={label}
        aria-label={`${label}: ${title}`}
        icon={icon}
        isDisabled={action.isPending}
        onPress={() => action.mutate(run)}
        style={styles.action}
      />
    );
  }

  function openJob(): void {
    if (outputClipId) navigation.navigate('ClipPlayer', { clipId: outputClipId });
    else onRemove(job);
  }

  const actions = (
    <>
      {state === 'queued' && renderAction(t('common.cancel'), 'cancel', () => deleteRenderJob(id))}
      {state === 'failed' && renderAction(t('common.retry'), 'retry', () => retryRenderJob(id))}
      {outputClipId &&
        renderAction(t('common.share'), 'share', () =>
          queryClient.fetchQuery(getClipQuery(outputClipId)).then(onShare),
        )}
    </>
  );
  return (
    <RowWithActions testID={`render-job-${state}`} actions={actions}>
      <ListRow
        title={title}
        leading={<IconTile {...tile} />}
        hasChevron={false}
        onPress={outputClipId || state === 'failed' ? openJob : undefined}
      >
        <View style={styles.status}>
          <Text
            variant="caption"
            color={state === 'done' ? 'textSecondary' : tile.hue}
            style={styles.statusText}
          >
            {status}
          </Text>
          {state === 'running' && (
            <ProgressBar
              fraction={job.progress}
              color="relays"
              height={5}
              style={styles.progress}
            />
          )}
        </View>
      </ListRow>
    </RowWithActions>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  statusText: { flexShrink: 1 },
  progress: { flex: 1 },
  action: { paddingRight: 14 },
});
