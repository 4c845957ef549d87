import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { createReply } from '@/api/timeline';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { useForm } from '@/hooks/useForm';
import { replySchema } from '@/lib/timeline';
import { createId } from '@/platform/createId';
import { playHaptic } from '@/platform/haptics';

interface ReplyComposerProps {
  postId: string;
  autoFocus: boolean;
  onSend: (replyId: string) => void;
}

export function ReplyComposer({ postId, autoFocus, onSend }: ReplyComposerProps): ReactElement {
  const { t } = useTranslation();
  // A retry of the same text keeps its id, so a lost response makes no duplicate.
  const unconfirmedReplyRef = useRef<{ id: string; body: string }>(null);
  const form = useForm({
    initialValues: { body: '' },
    validationSchema: replySchema,
    async onSubmit({ body }, { setFormikState }) {
      if (unconfirmedReplyRef.current?.body !== body)
        unconfirmedReplyRef.current = { id: createId(), body };
      onSend(unconfirmedReplyRef.current.id);
      await createReply(postId, unconfirmedReplyRef.current);
      unconfirmedReplyRef.current = null;
      // Text that was typed during the request stays in the field.
      setFormikState((state) => ({
        ...state,
        submitCount: 0,
        values: { body: state.values.body.replace(body, '') },
      }));
      playHaptic('success');
    },
  });
  const canSend = form.values.body.trim() !== '' && !form.isSubmitting;
  return (
    <>
      <FormTextField
        isLabelHidden
        form={form}
        name="body"
        label={t('timeline.writeReply')}
        placeholder={t('timeline.writeReply')}
        error={form.submitError}
        autoFocus={autoFocus}
        returnKeyType="send"
        submitBehavior="submit"
        onSubmitEditing={() => canSend && form.submitForm()}
        trailing={
          <IconButton
            isPlain
            icon="send"
            hue="accent"
            label={t('timeline.sendReply')}
            isDisabled={!canSend}
            onPress={form.submitForm}
          />
        }
      />
      <DiscardGuard hasUnsavedInput={form.values.body.trim() !== ''} />
    </>
  );
}
