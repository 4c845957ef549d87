import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconTile } from '@/components/ui/IconTile';
import { InlineError } from '@/components/ui/InlineError';
import { ListCard } from '@/components/ui/ListCard';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useForm } from '@/hooks/useForm';
import { useMediaPicker } from '@/hooks/useMediaPicker';
import { usePendingUploads } from '@/hooks/usePendingUploads';
import { useIsOnline } from '@/hooks/useSyncStatus';
import type { LocalMedia } from '@/lib/media';
import { postSchema } from '@/lib/timeline';
import type { UploadDraft } from '@/lib/uploads';
import type { ScreenProps } from '@/navigation/types';
import { playHaptic } from '@/platform/haptics';
import { discardUpload, enqueueUpload } from '@/services/uploads/uploads';
import { showErrorToast } from '@/stores/toastStore';

import { AttachmentField } from './AttachmentField';

interface PostValues {
  body: string;
  isAnnouncement: boolean;
  files: LocalMedia[];
}

function toUploadDraft({ body, isAnnouncement, files }: PostValues): UploadDraft {
  return { target: { type: 'post', body: body.trim(), isAnnouncement }, files };
}

export function PostComposeScreen({ navigation, route }: ScreenProps<'PostCompose'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const picker = useMediaPicker();
  const failedUpload = usePendingUploads('post').find(({ id }) => id === route.params?.uploadId);
  const form = useForm<PostValues>({
    initialValues: {
      body: failedUpload?.target.body ?? '',
      isAnnouncement: failedUpload?.target.isAnnouncement ?? false,
      files: failedUpload?.files ?? [],
    },
    validationSchema: postSchema,
    async onSubmit(values) {
      await enqueueUpload(toUploadDraft(values));
      if (failedUpload) discardUpload(failedUpload.id).catch(showErrorToast);
      playHaptic('success');
      navigation.goBack();
    },
  });

  return (
    <ScreenLayout
      overline={t('timeline.compose.audience')}
      title={t('timeline.newPost')}
      footer={
        <>
          <InlineError message={form.submitError} />
          {!isOnline && (
            <Text variant="caption" color="warning" align="center">
              {t('timeline.compose.offlineHint')}
            </Text>
          )}
          <PrimaryButton
            icon="send"
            label={t(
              form.values.isAnnouncement ? 'timeline.compose.announce' : 'timeline.compose.submit',
            )}
            isDisabled={picker.isPicking}
            isSubmitting={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <FormTextField
        multiline
        form={form}
        name="body"
        label={t('timeline.compose.body')}
        placeholder={t('timeline.compose.placeholder')}
      />
      <ListCard>
        <SwitchRow
          leading={<IconTile icon="announcement" hue="hurdles" />}
          title={t('timeline.announcement')}
          subtitle={t('timeline.compose.announcementHint')}
          isOn={form.values.isAnnouncement}
          onChange={(isOn) => void form.setFieldValue('isAnnouncement', isOn)}
        />
      </ListCard>
      <AttachmentField
        picker={picker}
        draft={toUploadDraft(form.values)}
        onChange={(update) =>
          void form.setValues((values) => ({ ...values, files: update(values.files) }))
        }
      />
      <DiscardGuard hasUnsavedInput={form.dirty && !form.isSubmitting} />
    </ScreenLayout>
  );
}
