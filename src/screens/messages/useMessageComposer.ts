import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/errors';
import { refetchMessages, sendMessage } from '@/api/messages';
import { type Form, useForm } from '@/hooks/useForm';
import { useViewer } from '@/hooks/useViewer';
import { type MessageDraft, messageDraftSchema, toMessageInput } from '@/lib/messageDraft';
import { createId } from '@/platform/createId';
import { playHaptic } from '@/platform/haptics';
import {
  getDraftKey,
  readDraft,
  removeDraft,
  writeDraft,
} from '@/repositories/messageDraftRepository';
import { showErrorToast, showToast } from '@/stores/toastStore';

interface MessageComposer {
  form: Form<MessageDraft>;
  /** False until the stored draft has been read. */
  isLoaded: boolean;
  discardDraft: () => void;
}

function createDraft(recipientId = ''): MessageDraft {
  const audience = recipientId ? 'direct' : 'club';
  return { id: createId(), audience, recipientId, body: '', poll: null };
}

/** Stores the draft at each edit, so it survives a failed send, leaving the screen and a restart. */
export function useMessageComposer(recipientId: string | undefined): MessageComposer {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useViewer();
  const draftKey = getDraftKey(viewer, recipientId);
  const [initialValues] = useState(() => createDraft(recipientId));
  const [isLoaded, setIsLoaded] = useState(false);

  const form = useForm({
    initialValues,
    validationSchema: messageDraftSchema,
    async onSubmit(draft, { setFieldValue }) {
      try {
        await sendMessage(toMessageInput(draft, viewer.club.timeZone));
      } catch (error) {
        // An earlier attempt arrived without the later edits, which now need their own id.
        if (getErrorCode(error) === 'message_already_sent') await setFieldValue('id', createId());
        if (!navigation.isFocused()) showErrorToast(error);
        throw error;
      }
      await removeDraft(draftKey);
      void refetchMessages();
      playHaptic('success');
      showToast({ message: t('messages.compose.sent') });
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  const restoreDraft = useEffectEvent((draft: MessageDraft | null) => {
    if (draft) void form.setValues(draft);
  });
  useEffect(() => {
    void readDraft(draftKey)
      .then(restoreDraft, showErrorToast)
      .then(() => setIsLoaded(true));
  }, [draftKey]);

  useEffect(() => {
    if (isLoaded) writeDraft(draftKey, form.values).catch(showErrorToast);
  }, [isLoaded, draftKey, form.values]);

  function discardDraft(): void {
    const draft = form.values;
    form.resetForm({ values: createDraft(recipientId) });
    function undoDiscard(): void {
      void form.setValues(draft);
      // The toast outlives the screen, whose effect then no longer stores the draft.
      writeDraft(draftKey, draft).catch(showErrorToast);
    }
    showToast({
      message: t('messages.compose.discarded'),
      action: { label: t('common.undo'), onPress: undoDiscard },
    });
  }

  return { form, isLoaded, discardDraft };
}
