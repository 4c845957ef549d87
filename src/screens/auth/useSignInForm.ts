import { useState } from 'react';

import { getAnonymousApi, readData } from '@/api/client';
import type { LoginInput, PasswordResetInput, Session } from '@/api/schema';
import { type Form, useForm } from '@/hooks/useForm';
import { useLocale } from '@/hooks/useLocale';
import { signInSchema } from '@/lib/accountSchemas';
import { addSessions } from '@/services/session';
import { showErrorToast } from '@/stores/toastStore';

interface SignInForm {
  form: Form<LoginInput>;
  clubPicker: {
    isOpen: boolean;
    sessions: Session[];
    onSelect: (clubId: string) => void;
    onClose: () => void;
  };
}

export function useSignInForm(initialAccount: Partial<PasswordResetInput> | undefined): SignInForm {
  const locale = useLocale();
  const [sessions, setSessions] = useState<Session[]>([]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const form = useForm<LoginInput>({
    initialValues: {
      clubCode: initialAccount?.clubCode ?? '',
      email: initialAccount?.email ?? '',
      password: '',
    },
    validationSchema: signInSchema,
    async onSubmit(values) {
      const response = await readData(
        getAnonymousApi().POST('/auth/login', { body: { ...values, locale } }),
      );
      const [namedSession, ...otherSessions] = response.sessions;
      if (namedSession && otherSessions.length === 0) {
        await addSessions([namedSession], namedSession.club.id);
        return;
      }
      setSessions(response.sessions);
      setIsPickerOpen(true);
    },
  });
  return {
    form,
    clubPicker: {
      isOpen: isPickerOpen,
      sessions,
      onSelect: (clubId) => void addSessions(sessions, clubId).catch(showErrorToast),
      onClose: () => setIsPickerOpen(false),
    },
  };
}
