import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type {
  AmbiguousDate,
  MarkImportChoices,
  ResultMeet,
  ResultQuestion,
  ResultTeam,
} from '@/api/schema';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/hooks/useLocale';
import { formatCalendarDate } from '@/lib/dates';
import { joinDetails } from '@/lib/markFormat';
import { isDecided, listOwnTeams, type ResultsDecision } from '@/lib/resultsImport';
import type { IconName } from '@/theme/icons';

import { useReferenceNames } from './useReferenceNames';

interface Description {
  icon: IconName;
  title: string;
  subtitle: string;
}

interface DecisionRowProps {
  decision: ResultsDecision;
  choices: MarkImportChoices;
  onPress: () => void;
}

/** A question while `decision` is open, and its answer afterwards. */
export function DecisionRow({ decision, choices, onPress }: DecisionRowProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const getName = useReferenceNames();

  function describeTeams(teams: ResultTeam[]): Description {
    const names = listOwnTeams(teams, choices).join(', ');
    return {
      icon: 'members',
      title: names || t('resultsImport.teams.question'),
      subtitle: t(names ? 'resultsImport.teams.answer' : 'resultsImport.teams.hint'),
    };
  }

  function describeDateOrder(date: AmbiguousDate): Description {
    const { dateOrder } = choices;
    return {
      icon: 'calendar',
      title: dateOrder
        ? t(`resultsImport.dateOrder.${dateOrder}`)
        : t('resultsImport.dateOrder.question', { text: date.text }),
      subtitle: dateOrder
        ? t('resultsImport.dateOrder.answer', {
            text: date.text,
            date: formatCalendarDate(date[dateOrder], 'dayAndYear', locale),
          })
        : t('resultsImport.dateOrder.hint'),
    };
  }

  function describeMeet({ title, date, state, kind }: ResultMeet): Description {
    const dateText = date && formatCalendarDate(date, 'dayAndYear', locale);
    return state === 'unresolved'
      ? {
          icon: 'flag',
          title: t('resultsImport.meet.question'),
          subtitle: joinDetails(title, dateText ?? t('resultsImport.meet.undated')),
        }
      : {
          icon: 'flag',
          title: title || t(`common.eventKinds.${kind}`),
          subtitle: joinDetails(dateText, t(`resultsImport.meet.${state}`)),
        };
  }

  function describeQuestion({
    subject,
    text,
    answer,
    candidateIds,
    rowCount,
  }: ResultQuestion): Description {
    const icon = subject === 'athlete' ? 'person' : 'run';
    const resultCount = t('resultsImport.resultCount', { count: rowCount });
    if (answer) {
      const title = getName(answer.id) ?? t('resultsImport.questions.skipped');
      return {
        icon,
        title,
        subtitle: joinDetails(t('resultsImport.questions.source', { text }), resultCount),
      };
    }
    const hint =
      candidateIds.length === 0
        ? t(`resultsImport.rowErrors.unknown_${subject}`)
        : t('resultsImport.questions.candidates', {
            count: candidateIds.length,
            name: getName(candidateIds[0]),
          });
    return {
      icon,
      title: t(`resultsImport.questions.${subject}`, { text }),
      subtitle: joinDetails(hint, resultCount),
    };
  }

  function describeDecision(): Description {
    switch (decision.kind) {
      case 'teams':
        return describeTeams(decision.teams);
      case 'dateOrder':
        return describeDateOrder(decision.date);
      case 'meet':
        return describeMeet(decision.meet);
      case 'question':
        return describeQuestion(decision.question);
    }
  }

  const { icon, ...texts } = describeDecision();
  const hue = isDecided(decision, choices) ? 'accent' : 'warning';
  return <ListRow {...texts} leading={<IconTile icon={icon} hue={hue} />} onPress={onPress} />;
}
