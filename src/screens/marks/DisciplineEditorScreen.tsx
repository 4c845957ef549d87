import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getApi, readData } from '@/api/client';
import type { MarkUnit, TrainingGroup } from '@/api/schema';
import { GroupIconTile } from '@/components/GroupIconTile';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FormOptionField } from '@/components/ui/FormOptionField';
import { FormTextField } from '@/components/ui/FormTextField';
import { InlineError } from '@/components/ui/InlineError';
import { ListCard } from '@/components/ui/ListCard';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useForm } from '@/hooks/useForm';
import { useMarkLabels } from '@/hooks/useMarkLabels';
import { disciplineSchema, MAX_DISCIPLINE_NAME_LENGTH } from '@/lib/disciplineSchema';
import { TRAINING_GROUPS } from '@/lib/trainingGroups';
import type { ScreenProps } from '@/navigation/types';
import { syncNow } from '@/services/syncedData';
import { showToast } from '@/stores/toastStore';

const INITIAL_VALUES = {
  name: '',
  nameEs: '',
  unit: 'seconds' as MarkUnit,
  group: 'sprints' as TrainingGroup,
  hasWind: false,
  isLongerBetter: false,
};

export function DisciplineEditorScreen({
  navigation,
}: ScreenProps<'DisciplineEditor'>): ReactElement {
  const { t } = useTranslation();
  const { formatDiscipline } = useMarkLabels();
  const form = useForm({
    initialValues: INITIAL_VALUES,
    validationSchema: disciplineSchema,
    async onSubmit({ isLongerBetter, ...values }) {
      const body = { ...values, lowerIsBetter: values.unit === 'seconds' && !isLongerBetter };
      const discipline = await readData(getApi().POST('/disciplines', { body }));
      await syncNow();
      showToast({
        message: t('marks.disciplineEditor.saved', { name: formatDiscipline(discipline) }),
      });
      navigation.goBack();
    },
  });

  return (
    <ScreenLayout
      title={t('marks.disciplineEditor.title')}
      footer={
        <>
          <InlineError message={form.submitError} />
          <PrimaryButton
            label={t('common.save')}
            icon="check"
            isSubmitting={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <Text color="textSecondary">{t('marks.disciplineEditor.intro')}</Text>
      <FormTextField
        form={form}
        name="name"
        label={t('marks.disciplineEditor.name')}
        placeholder={t('marks.disciplineEditor.namePlaceholder')}
        maxLength={MAX_DISCIPLINE_NAME_LENGTH}
      />
      <FormTextField
        form={form}
        name="nameEs"
        label={t('marks.disciplineEditor.nameEs')}
        maxLength={MAX_DISCIPLINE_NAME_LENGTH}
      />
      <FormOptionField
        form={form}
        name="group"
        label={t('marks.disciplineEditor.group')}
        options={TRAINING_GROUPS.map((value) => ({
          value,
          label: t(`common.groups.${value}`),
          leading: <GroupIconTile group={value} />,
        }))}
      />
      <Section title={t('marks.disciplineEditor.measuredBy')}>
        <SegmentedControl
          label={t('marks.disciplineEditor.measuredBy')}
          options={[
            { value: 'seconds', label: t('marks.entry.time') },
            { value: 'meters', label: t('marks.entry.distance') },
          ]}
          value={form.values.unit}
          onChange={(unit) => void form.setFieldValue('unit', unit)}
        />
      </Section>
      <ListCard>
        <SwitchRow
          title={t('marks.disciplineEditor.hasWind')}
          subtitle={t('marks.disciplineEditor.hasWindHint')}
          isOn={form.values.hasWind}
          onChange={(isOn) => void form.setFieldValue('hasWind', isOn)}
        />
        {form.values.unit === 'seconds' && (
          <SwitchRow
            title={t('marks.disciplineEditor.isLongerBetter')}
            subtitle={t('marks.disciplineEditor.isLongerBetterHint')}
            isOn={form.values.isLongerBetter}
            onChange={(isOn) => void form.setFieldValue('isLongerBetter', isOn)}
          />
        )}
      </ListCard>
      <DiscardGuard hasUnsavedInput={form.dirty && !form.isSubmitting} />
    </ScreenLayout>
  );
}
