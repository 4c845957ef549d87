import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { InlineError } from '@/components/ui/InlineError';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { hasDraftContent } from '@/lib/messageDraft';
import type { ScreenProps } from '@/navigation/types';

import { AudienceFields } from './AudienceFields';
import { PollField } from './PollField';
import { useMessageComposer } from './useMessageComposer';

export function MessageComposeScreen({ route }: ScreenProps<'MessageCompose'>): ReactElement {
  const { t } = useTranslation();
  const { form, isLoaded, discardDraft } = useMessageComposer(route.params?.recipientId);
  const hasContent = hasDraftContent(form.values);
  return (
    <ScreenLayout
      title={t('messages.new')}
      actions={
        hasContent && (
          <IconButton
            icon="deleteOutline"
            label={t('messages.compose.discard')}
            isDisabled={form.isSubmitting}
            onPress={discardDraft}
          />
        )
      }
      footer={
        <>
          <InlineError message={form.submitError} />
          <PrimaryButton
            label={t('messages.compose.send')}
            icon="send"
            isSubmitting={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      {isLoaded && (
        <>
          <AudienceFields form={form} />
          <FormTextField
            multiline
            isLabelHidden
            form={form}
            name="body"
            editable={!form.isSubmitting}
            label={t('messages.compose.body')}
            placeholder={t(
              form.values.poll
                ? 'messages.compose.pollPlaceholder'
                : 'messages.compose.placeholder',
            )}
            hint={t('messages.compose.draftHint')}
          />
          <PollField form={form} isInitiallyOpen={route.params?.hasPoll ?? false} />
        </>
      )}
    </ScreenLayout>
  );
}
