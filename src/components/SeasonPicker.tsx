import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSeasons } from '@/hooks/useClubData';
import { useLocale } from '@/hooks/useLocale';
import { ALL_TIME_ID, type SeasonSelection } from '@/hooks/useSelectedSeason';
import { formatSeasonName } from '@/i18n/formatSeasonName';
import { formatDateRange } from '@/lib/dates';

import { Icon } from './ui/Icon';
import { OptionSheet, type SheetOption } from './ui/OptionSheet';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

// The touch target extends over the screen's title, which makes it 48 points high.
const TITLE_OVERLAP = 34;

interface SeasonPickerProps {
  selection: SeasonSelection;
  hasAllTime?: boolean;
}

/** The `overline` of a ScreenLayout: names the season and opens the list of seasons. */
export function SeasonPicker({ selection, hasAllTime = false }: SeasonPickerProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const seasons = useSeasons();
  const [isOpen, setIsOpen] = useState(false);
  const name = seasons.length > 0 ? formatSeasonName(selection.season, t) : t('marks.season');
  const options: SheetOption[] = seasons.map((season) => ({
    value: season.id,
    label: formatSeasonName(season, t),
    caption: formatDateRange(season.startsOn, season.endsOn, locale),
  }));
  if (hasAllTime) options.push({ value: ALL_TIME_ID, label: t('marks.allTime') });

  const overline = (
    <Text variant="overline" color="textSecondary" numberOfLines={1} style={styles.name}>
      {name}
    </Text>
  );
  if (options.length < 2) return overline;
  return (
    <>
      <Touchable
        aria-label={`${t('marks.season')}: ${name}`}
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        {overline}
        <Icon name="chevronDown" size={13} color="accent" />
      </Touchable>
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('marks.season')}
        options={options}
        selected={selection.season?.id ?? ALL_TIME_ID}
        onSelect={selection.selectSeason}
      />
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    zIndex: 1,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    maxWidth: '100%',
    paddingBottom: TITLE_OVERLAP,
    marginBottom: -TITLE_OVERLAP,
  },
  name: { flexShrink: 1 },
});
