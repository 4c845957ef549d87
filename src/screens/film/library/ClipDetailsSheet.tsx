import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClipDetails } from '@/api/schema';
import { AthleteSheet } from '@/components/AthleteSheet';
import { Avatar } from '@/components/ui/Avatar';
import { BottomSheet, type BottomSheetProps } from '@/components/ui/BottomSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { InlineError } from '@/components/ui/InlineError';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { SelectField } from '@/components/ui/SelectField';
import { useForm } from '@/hooks/useForm';
import { useMember } from '@/hooks/useMembers';
import { clipDetailsSchema, MAX_CLIP_TITLE_LENGTH } from '@/lib/film/filmSchemas';

interface ClipDetailsSheetProps extends Pick<BottomSheetProps, 'isOpen' | 'onClose' | 'title'> {
  initialDetails: ClipDetails;
  onSubmit: (details: ClipDetails) => Promise<void>;
}

export function ClipDetailsSheet({
  initialDetails,
  onSubmit,
  ...sheetProps
}: ClipDetailsSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosingAthlete, setIsChoosingAthlete] = useState(false);
  const form = useForm({
    initialValues: { title: initialDetails.title, athleteId: initialDetails.athleteId ?? '' },
    enableReinitialize: true,
    validationSchema: clipDetailsSchema,
    onSubmit: ({ title, athleteId }) =>
      onSubmit({ title: title.trim(), athleteId: athleteId || undefined }),
  });
  const athlete = useMember(form.values.athleteId);
  return (
    <>
      <BottomSheet {...sheetProps} subtitle={t('film.details.tagHint')}>
        <FormTextField
          form={form}
          name="title"
          label={t('film.details.title')}
          maxLength={MAX_CLIP_TITLE_LENGTH}
          selectTextOnFocus
          returnKeyType="done"
        />
        <SelectField
          label={t('common.roles.athlete')}
          value={athlete?.name ?? t('film.details.noAthlete')}
          leading={athlete && <Avatar name={athlete.name} hue={athlete.group} />}
          onPress={() => setIsChoosingAthlete(true)}
        />
        <InlineError message={form.submitError} />
        <PrimaryButton
          label={t('common.save')}
          icon="check"
          isSubmitting={form.isSubmitting}
          onPress={form.submitForm}
        />
      </BottomSheet>
      <AthleteSheet
        isOpen={isChoosingAthlete}
        onClose={() => setIsChoosingAthlete(false)}
        leadingOptions={[{ value: '', label: t('film.details.noAthlete') }]}
        selected={form.values.athleteId}
        onSelect={(athleteId) => void form.setFieldValue('athleteId', athleteId)}
      />
    </>
  );
}
