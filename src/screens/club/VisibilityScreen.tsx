import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncedDataBoundary } from '@/components/SyncedDataBoundary';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { Section } from '@/components/ui/Section';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useViewer } from '@/hooks/useViewer';

import { MATRIX_RESOURCES, useVisibilityMatrix } from './useVisibilityMatrix';
import { VisibilityTable } from './VisibilityTable';

export function VisibilityScreen(): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useViewer();
  const matrix = useVisibilityMatrix();

  function renderSummaryRow(isVisible: boolean): ReactElement | null {
    const names = MATRIX_RESOURCES.filter(
      (resource) => matrix.isVisible(resource, matrix.activeRole) === isVisible,
    )
      .map((resource) => t(`club.visibility.resources.${resource}`))
      .map((name, index) => (index === 0 ? name : name.toLowerCase()));
    const last = names.pop();
    if (!last) return null;
    return (
      <ListRow
        title={
          names.length > 0 ? t('club.visibility.list', { others: names.join(', '), last }) : last
        }
        subtitle={t(isVisible ? 'club.visibility.shownCaption' : 'club.visibility.hiddenCaption')}
        leading={isVisible ? <IconTile icon="eye" hue="accent" /> : <IconTile icon="eyeOff" />}
      />
    );
  }

  return (
    <ScreenLayout title={t('more.visibility.title')} overline={t('more.sections.club')}>
      <Text color="textSecondary">
        {t(isAdmin ? 'club.visibility.adminIntro' : 'club.visibility.coachIntro')}
      </Text>
      <SyncedDataBoundary scope="today" skeleton={<SkeletonRows rowCount={5} />}>
        <VisibilityTable matrix={matrix} />
        <Section
          title={t('club.visibility.summary', {
            roles: t(`club.visibility.pluralRoles.${matrix.activeRole}`),
          })}
        >
          <ListCard>
            {renderSummaryRow(true)}
            {renderSummaryRow(false)}
          </ListCard>
        </Section>
      </SyncedDataBoundary>
    </ScreenLayout>
  );
}
