import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';

/** The footer of a DisciplineSheet. `onClose` closes that sheet before the editor opens. */
export function AddDisciplineButton({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('marks.disciplineEditor.add')}
      icon="add"
      onPress={() => {
        onClose();
        navigation.navigate('DisciplineEditor');
      }}
    />
  );
}
