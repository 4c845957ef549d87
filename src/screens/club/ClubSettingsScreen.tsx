import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FormOptionField } from '@/components/ui/FormOptionField';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconTile } from '@/components/ui/IconTile';
import { InlineError } from '@/components/ui/InlineError';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useForm } from '@/hooks/useForm';
import { useViewer } from '@/hooks/useViewer';
import { clubSchema } from '@/lib/clubForms';
import { updateClub } from '@/services/clubAdministration';
import { showToast } from '@/stores/toastStore';

import { SeasonsSection } from './SeasonsSection';
import { useTimeZoneOptions } from './useTimeZoneOptions';

export function ClubSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { club } = useViewer();
  const timeZoneOptions = useTimeZoneOptions(club.timeZone);
  const form = useForm({
    initialValues: { name: club.name, timeZone: club.timeZone },
    validationSchema: clubSchema,
    async onSubmit(values, { resetForm }) {
      const { name, timeZone } = await updateClub(values);
      resetForm({ values: { name, timeZone } });
      showToast({ message: t('club.saved') });
    },
  });
  const isTimeZoneChanged = form.values.timeZone !== club.timeZone;

  return (
    <ScreenLayout
      title={t('more.clubSettings.title')}
      overline={t('more.sections.club')}
      footer={
        form.dirty && (
          <>
            <InlineError message={form.submitError} />
            <PrimaryButton
              label={t('common.save')}
              icon="check"
              isSubmitting={form.isSubmitting}
              onPress={form.submitForm}
            />
          </>
        )
      }
    >
      <FormTextField form={form} name="name" label={t('club.name')} autoCapitalize="words" />
      <FormOptionField
        form={form}
        name="timeZone"
        label={t('club.timeZone')}
        options={timeZoneOptions}
      />
      <Text variant="caption" color={isTimeZoneChanged ? 'warning' : 'textSecondary'}>
        {t(isTimeZoneChanged ? 'club.timeZoneChangeHint' : 'club.timeZoneHint')}
      </Text>
      <SeasonsSection />
      <Section title={t('club.operatorSection')}>
        <ListCard>
          <ListRow
            title={t('more.clubCode', { code: club.code })}
            subtitle={t('club.codeCaption')}
            leading={<IconTile icon="key" />}
          />
          <ListRow
            title={t('club.renderSlots', { count: club.renderSlots })}
            subtitle={t('club.renderSlotsCaption')}
            leading={<IconTile icon="film" hue="relays" />}
          />
        </ListCard>
      </Section>
      <DiscardGuard hasUnsavedInput={form.dirty && !form.isSubmitting} />
    </ScreenLayout>
  );
}
