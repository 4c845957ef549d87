import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ResultAnswer, ResultQuestion } from '@/api/schema';
import { AthleteSheet } from '@/components/AthleteSheet';
import { DisciplineSheet } from '@/components/DisciplineSheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useDisciplines } from '@/hooks/useClubData';
import { useMembers } from '@/hooks/useMembers';

interface QuestionSheetProps {
  question: ResultQuestion;
  isOpen: boolean;
  onClose: () => void;
  onAnswer: (answer: ResultAnswer) => void;
}

function sortCandidatesFirst<Item extends { id: string }>(
  items: readonly Item[],
  candidateIds: string[],
): Item[] {
  const isCandidate = ({ id }: Item): boolean => candidateIds.includes(id);
  return [...items.filter(isCandidate), ...items.filter((item) => !isCandidate(item))];
}

export function QuestionSheet({
  question,
  onAnswer,
  ...sheetProps
}: QuestionSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Archived athletes are offered too, because earlier seasons have their results.
  const athletes = useMembers().filter((member) => member.role === 'athlete');
  const disciplines = useDisciplines();
  const { subject, text, candidateIds, answer, rowCount } = question;
  const skipButton = (
    <Button
      label={t('resultsImport.questions.skip', { count: rowCount })}
      onPress={() => onAnswer({})}
    />
  );

  function addDiscipline(): void {
    sheetProps.onClose();
    navigation.navigate('DisciplineEditor');
  }

  return subject === 'athlete' ? (
    <AthleteSheet
      {...sheetProps}
      subtitle={t('resultsImport.questions.source', { text })}
      athletes={sortCandidatesFirst(athletes, candidateIds)}
      selected={answer?.id}
      onSelect={(id) => onAnswer({ id })}
      footer={skipButton}
    />
  ) : (
    <DisciplineSheet
      {...sheetProps}
      subtitle={t('resultsImport.questions.source', { text })}
      disciplines={sortCandidatesFirst(disciplines, candidateIds)}
      selectedId={answer?.id}
      onSelect={(id) => onAnswer({ id })}
      footer={
        <ButtonRow>
          {skipButton}
          <Button
            label={t('resultsImport.questions.addDiscipline')}
            icon="add"
            onPress={addDiscipline}
          />
        </ButtonRow>
      }
    />
  );
}
