import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import type { Locale, Role } from '@/api/schema';
import { GroupIconTile } from '@/components/GroupIconTile';
import { RoleIconTile } from '@/components/RoleIconTile';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FormOptionField } from '@/components/ui/FormOptionField';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconTile } from '@/components/ui/IconTile';
import { InlineError } from '@/components/ui/InlineError';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { Text } from '@/components/ui/Text';
import { useForm } from '@/hooks/useForm';
import { useLocale } from '@/hooks/useLocale';
import { useMember } from '@/hooks/useMembers';
import { useViewer } from '@/hooks/useViewer';
import {
  buildMemberInput,
  buildNewMemberInput,
  createMemberFormValues,
  memberSchema,
} from '@/lib/memberForm';
import { TRAINING_GROUPS } from '@/lib/trainingGroups';
import type { ScreenProps } from '@/navigation/types';
import { createId } from '@/platform/createId';
import { createMember, updateMember } from '@/services/clubAdministration';
import { showToast } from '@/stores/toastStore';

import { EMAIL_INPUT, NAME_INPUT } from './memberInputs';

const ROLES: Role[] = ['athlete', 'guardian', 'coach', 'admin'];
const LOCALES: Locale[] = ['en', 'es'];

export function MemberEditorScreen({
  navigation,
  route,
}: ScreenProps<'MemberEditor'>): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useViewer();
  const locale = useLocale();
  const memberId = route.params?.memberId;
  const member = useMember(memberId);
  const canEditAccount = isAdmin || !memberId;
  // A retry after a lost response sends the same id, and so adds nobody twice.
  const [newMemberId] = useState(createId);
  const form = useForm({
    initialValues: createMemberFormValues(member, locale),
    validationSchema: canEditAccount ? memberSchema : memberSchema.pick(['name']),
    async onSubmit(values) {
      if (memberId) {
        const input = buildMemberInput(values);
        await updateMember(memberId, isAdmin ? input : { ...input, account: undefined });
      } else {
        await createMember(buildNewMemberInput(newMemberId, values));
      }
      showToast({ message: t(memberId ? 'members.editor.saved' : 'members.editor.added') });
      if (!navigation.isFocused()) return;
      if (memberId) navigation.goBack();
      else navigation.replace('MemberDetail', { memberId: newMemberId });
    },
  });
  const isAthlete = form.values.role === 'athlete';
  const nameRef = useRef<TextInput>(null);
  const emailRef = useRef<TextInput>(null);
  const guardianNameRef = useRef<TextInput>(null);
  const guardianEmailRef = useRef<TextInput>(null);

  /** The form is taller than a small phone, and focusing a field scrolls its error into view. */
  async function submitAndFocusError(): Promise<void> {
    const errors = await form.validateForm();
    if (errors.name) nameRef.current?.focus();
    else if (errors.email) emailRef.current?.focus();
    else if (errors.guardianName) guardianNameRef.current?.focus();
    else if (errors.guardianEmail) guardianEmailRef.current?.focus();
    await form.submitForm();
  }

  function getEmailHint(): string | undefined {
    if (member?.email && member.email !== form.values.email)
      return t('members.editor.emailChangeHint');
    return isAthlete ? t('members.editor.athleteEmailHint') : undefined;
  }

  return (
    <ScreenLayout
      title={t(memberId ? 'members.editor.editTitle' : 'members.editor.addTitle')}
      overline={t(`common.roles.${form.values.role}`)}
      footer={
        <>
          <InlineError message={form.submitError} />
          <PrimaryButton
            label={t('common.save')}
            icon="check"
            isSubmitting={form.isSubmitting}
            onPress={submitAndFocusError}
          />
        </>
      }
    >
      {isAdmin && (
        <FormOptionField
          form={form}
          name="role"
          label={t('members.editor.role')}
          options={ROLES.map((role) => ({
            value: role,
            label: t(`common.roles.${role}`),
            caption: t(`members.editor.roleCaptions.${role}`),
            leading: <RoleIconTile role={role} />,
          }))}
        />
      )}
      <FormTextField
        {...NAME_INPUT}
        form={form}
        name="name"
        ref={nameRef}
        icon="personOutline"
        label={t('members.editor.name')}
      />
      {canEditAccount && (
        <FormTextField
          {...EMAIL_INPUT}
          form={form}
          name="email"
          ref={emailRef}
          icon="mail"
          label={t('members.email')}
          hint={getEmailHint()}
        />
      )}
      {isAthlete && (
        <FormOptionField
          form={form}
          name="group"
          label={t('members.editor.group')}
          options={[
            ...TRAINING_GROUPS.map((group) => ({
              value: group,
              label: t(`common.groups.${group}`),
              leading: <GroupIconTile group={group} />,
            })),
            {
              value: 'none',
              label: t('members.editor.noGroup'),
              leading: <IconTile icon="remove" />,
            },
          ]}
        />
      )}
      {canEditAccount ? (
        <FormOptionField
          form={form}
          name="locale"
          label={t('members.editor.language')}
          options={LOCALES.map((value) => ({
            value,
            label: t(`common.languages.${value}`),
            leading: <IconTile icon="language" hue="relays" />,
          }))}
        />
      ) : (
        <Text variant="bodySmall" color="textSecondary">
          {t('members.editor.adminOnly')}
        </Text>
      )}
      {isAthlete && !memberId && (
        <>
          <FormTextField
            {...NAME_INPUT}
            form={form}
            name="guardianName"
            ref={guardianNameRef}
            icon="personOutline"
            label={t('members.editor.guardianName')}
          />
          <FormTextField
            {...EMAIL_INPUT}
            form={form}
            name="guardianEmail"
            ref={guardianEmailRef}
            icon="mail"
            label={t('members.editor.guardianEmail')}
            hint={t('members.editor.guardianHint')}
          />
        </>
      )}
      <DiscardGuard hasUnsavedInput={form.dirty && !form.isSubmitting} />
    </ScreenLayout>
  );
}
