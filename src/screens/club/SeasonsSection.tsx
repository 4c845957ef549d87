import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Season } from '@/api/schema';
import { Badge } from '@/components/ui/Badge';
import { FormSheet } from '@/components/ui/FormSheet';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useSeasons } from '@/hooks/useClubData';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useToday';
import { formatSeasonName } from '@/i18n/formatSeasonName';
import { formatDateRange } from '@/lib/dates';
import { findCurrentSeason } from '@/lib/seasons';

import { SeasonForm } from './SeasonForm';

export function SeasonsSection(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const seasons = useSeasons();
  const currentSeason = findCurrentSeason(seasons, useToday());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [editedSeason, setEditedSeason] = useState<Season>();

  function openSheet(season: Season | undefined): void {
    setEditedSeason(season);
    setIsSheetOpen(true);
  }

  return (
    <Section title={t('club.seasons.title')}>
      <ListCard>
        {seasons.map((season) => (
          <ListRow
            key={season.id}
            title={formatSeasonName(season, t)}
            subtitle={formatDateRange(season.startsOn, season.endsOn, locale)}
            leading={
              <IconTile icon="calendar" hue={season === currentSeason ? 'sprints' : 'neutral'} />
            }
            trailing={
              season === currentSeason && <Badge label={t('club.seasons.current')} hue="accent" />
            }
            onPress={() => openSheet(season)}
          />
        ))}
        <ListRow
          title={t('club.seasons.start')}
          titleColor="accent"
          leading={<IconTile icon="add" hue="accent" />}
          onPress={() => openSheet(undefined)}
        />
      </ListCard>
      <FormSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t(editedSeason ? 'club.seasons.editTitle' : 'club.seasons.newTitle')}
        subtitle={t(editedSeason ? 'club.seasons.editCaption' : 'club.seasons.newCaption')}
      >
        <SeasonForm
          key={editedSeason?.id}
          season={editedSeason}
          onSaved={() => setIsSheetOpen(false)}
        />
      </FormSheet>
    </Section>
  );
}
