import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Season, SeasonInput } from '@/api/schema';
import { FormDateTimeField } from '@/components/ui/FormDateTimeField';
import { useSheetDiscardGuard } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconTile } from '@/components/ui/IconTile';
import { InlineError } from '@/components/ui/InlineError';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { Text } from '@/components/ui/Text';
import { useSeasons } from '@/hooks/useClubData';
import { useForm } from '@/hooks/useForm';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useToday';
import { formatSeasonName } from '@/i18n/formatSeasonName';
import { seasonSchema, suggestNextSeason } from '@/lib/clubForms';
import { addDays, formatCalendarDate } from '@/lib/dates';
import { startSeason, updateSeason } from '@/services/clubAdministration';
import { showToast } from '@/stores/toastStore';

interface SeasonFormProps {
  /** Undefined for a new season. */
  season: Season | undefined;
  onSaved: () => void;
}

export function SeasonForm({ season, onSaved }: SeasonFormProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const today = useToday();
  const [latestSeason] = useState(useSeasons()[0]);
  const form = useForm<SeasonInput>({
    initialValues: season ?? suggestNextSeason(latestSeason, today),
    validationSchema: seasonSchema,
    async onSubmit(values) {
      await (season ? updateSeason(season.id, values) : startSeason(values));
      showToast({ message: t('club.seasons.saved') });
      onSaved();
    },
  });
  useSheetDiscardGuard(form.dirty);
  const { startsOn } = form.values;
  const shortensLatestSeason =
    !season && latestSeason && startsOn > latestSeason.startsOn && startsOn <= latestSeason.endsOn;

  return (
    <>
      <FormTextField
        form={form}
        name="name"
        label={t('club.seasons.name')}
        placeholder={t('club.seasons.namePlaceholder')}
      />
      <FormDateTimeField
        form={form}
        name="startsOn"
        mode="date"
        label={t('club.seasons.startsOn')}
        leading={<IconTile icon="calendar" hue="sprints" />}
      />
      <FormDateTimeField
        form={form}
        name="endsOn"
        mode="date"
        label={t('club.seasons.endsOn')}
        leading={<IconTile icon="flag" hue="throws" />}
      />
      {shortensLatestSeason && (
        <Text variant="bodySmall" color="warning">
          {t('club.seasons.shortens', {
            name: formatSeasonName(latestSeason, t),
            date: formatCalendarDate(addDays(startsOn, -1), 'dayAndYear', locale),
          })}
        </Text>
      )}
      <InlineError message={form.submitError} />
      <PrimaryButton
        label={t('club.seasons.save')}
        icon="check"
        isSubmitting={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
