import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { ColorName, Hue } from '@/theme/colors';

import { RowMessage } from './RowMessage';
import type { ImportDraft } from './useImportDraft';

interface FileSummaryCardProps {
  draft: Pick<ImportDraft, 'documents' | 'pickDocuments'>;
  hue: Hue;
  subtitle: string;
  counts: { label: string; count: number; color: ColorName }[];
  unreadSheetNames?: string[];
}

export function FileSummaryCard({
  draft,
  hue,
  subtitle,
  counts,
  unreadSheetNames,
}: FileSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const [firstDocument, ...otherDocuments] = draft.documents;
  return (
    <HeroCard hue={hue} contentStyle={styles.card}>
      <ListRow
        title={
          firstDocument && otherDocuments.length === 0
            ? firstDocument.name
            : t('rosterImport.file.fileCount', { fileCount: draft.documents.length })
        }
        subtitle={subtitle}
        leading={<IconTile icon="document" hue={hue} size={40} />}
        trailing={
          <TextButton label={t('rosterImport.file.change')} onPress={draft.pickDocuments} />
        }
      >
        {unreadSheetNames && (
          <RowMessage
            tone="warning"
            text={t('rosterImport.file.unreadSheets', { names: unreadSheetNames.join(', ') })}
          />
        )}
      </ListRow>
      <Divider />
      <View style={styles.counts}>
        {counts.map(({ label, count, color }) => (
          <View key={label} accessible aria-label={`${count} ${label}`} style={styles.count}>
            <Text variant="numeral" color={count === 0 ? 'textSecondary' : color}>
              {count}
            </Text>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: 8,
    padding: 8,
  },
  count: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
});
