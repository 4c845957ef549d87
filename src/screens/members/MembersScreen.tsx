import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { SyncedDataBoundary } from '@/components/SyncedDataBoundary';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCardCell } from '@/components/ui/ListCardCell';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { useLoadStatus } from '@/hooks/useSyncStatus';
import type { RosterEntry } from '@/lib/roster';
import type { ScreenProps } from '@/navigation/types';
import { BLOCK_GAP, RADII } from '@/theme/layout';

import { InviteAllCard } from './InviteAllCard';
import { MemberRow } from './MemberRow';
import { type MemberSection, useMemberList } from './useMemberList';

export function MembersScreen({ navigation }: ScreenProps<'Members'>): ReactElement {
  const { t } = useTranslation();
  const list = useMemberList();
  const hasLoadFailed = useLoadStatus('today') === 'failed';
  const activeCount = list.filterCounts.find(({ filter }) => filter === 'all')?.count;
  const hasInviteCard =
    list.query === '' && (list.filter === 'all' || list.filter === 'notActivated');
  const hasEmptyState =
    list.query === '' &&
    list.filter === 'all' &&
    !list.filterCounts.some(({ filter }) => filter === 'athletes');

  function clearFilters(): void {
    list.setQuery('');
    list.setFilter('all');
  }

  return (
    <ScreenLayout
      title={t('members.title')}
      overline={
        activeCount ? t('members.peopleCount', { count: activeCount }) : t('more.sections.club')
      }
      isScrollable={false}
      footer={
        !hasLoadFailed && (
          <ButtonRow>
            <Button
              label={t('members.import')}
              icon="documentOutline"
              onPress={() => navigation.navigate('RosterImport')}
            />
            <PrimaryButton
              label={t('members.add')}
              icon="addMember"
              onPress={() => navigation.navigate('MemberEditor')}
            />
          </ButtonRow>
        )
      }
    >
      <SyncedDataBoundary scope="today" skeleton={<MembersSkeleton />}>
        <View style={styles.controls}>
          <SearchField
            label={t('members.search')}
            value={list.query}
            onChangeText={list.setQuery}
          />
          <ChipRow>
            {list.filterCounts.map(({ filter, count }) => (
              <Chip
                key={filter}
                label={t(`members.filters.${filter}`)}
                count={filter === 'all' ? undefined : count}
                isSelected={filter === list.filter}
                onPress={() => list.setFilter(filter)}
              />
            ))}
          </ChipRow>
        </View>
        <SectionList<RosterEntry, MemberSection>
          key={list.filter}
          sections={list.sections}
          keyExtractor={({ member }) => member.id}
          stickySectionHeadersEnabled={false}
          initialNumToRender={16}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.listContent}
          ListHeaderComponent={hasInviteCard ? <InviteAllCard /> : null}
          renderSectionHeader={({ section }) => (
            <SectionHeader
              title={`${t(`members.filters.${section.key}`)} · ${section.data.length}`}
            />
          )}
          renderSectionFooter={() => <View style={styles.sectionGap} />}
          renderItem={({ item, index, section }) => (
            <ListCardCell isFirst={index === 0} isLast={index === section.data.length - 1}>
              <MemberRow entry={item} />
            </ListCardCell>
          )}
          ListFooterComponentStyle={styles.listContent}
          ListFooterComponent={
            hasEmptyState ? (
              <EmptyState
                icon="run"
                hue="sprints"
                title={t('practice.noAthletes')}
                message={t('members.emptyMessage')}
              />
            ) : null
          }
          ListEmptyComponent={
            <EmptyState
              icon="search"
              hue="sprints"
              title={t('members.noMatchesTitle')}
              message={t('members.noMatchesMessage')}
              action={{ label: t('common.clearFilters'), icon: 'close', onPress: clearFilters }}
            />
          }
        />
      </SyncedDataBoundary>
    </ScreenLayout>
  );
}

function MembersSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock height={52} />
      <View style={styles.skeletonChips}>
        {[48, 104, 112].map((width) => (
          <SkeletonBlock key={width} width={width} height={36} radius={RADII.pill} />
        ))}
      </View>
      <SkeletonRows rowCount={8} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 6, marginBottom: 4 },
  listContent: { flexGrow: 1 },
  skeletonChips: { flexDirection: 'row', gap: 8 },
  sectionGap: { height: BLOCK_GAP },
});
