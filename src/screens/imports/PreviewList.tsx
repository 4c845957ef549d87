import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { ListCardCell } from '@/components/ui/ListCardCell';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Hue } from '@/theme/colors';
import { BLOCK_GAP } from '@/theme/layout';

interface PreviewSection<Item> {
  key: string;
  title: string;
  /** Set for a section that needs the importer's attention. */
  hue?: Hue;
  data: Item[];
}

interface PreviewListProps<Item> {
  header: ReactNode;
  sections: PreviewSection<Item>[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
}

export function PreviewList<Item>({
  header,
  sections,
  getKey,
  renderItem,
}: PreviewListProps<Item>): ReactElement {
  const { t } = useTranslation();
  return (
    <SectionList<Item, PreviewSection<Item>>
      sections={sections}
      keyExtractor={getKey}
      initialNumToRender={24}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionHeader
            title={`${section.title} · ${section.data.length}`}
            caption={section.hue === 'danger' ? t('rosterImport.file.fixHint') : undefined}
          />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <ListCardCell
          hue={section.hue}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
        >
          {renderItem(item)}
        </ListCardCell>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: BLOCK_GAP },
  header: { gap: BLOCK_GAP },
  sectionHeader: { paddingTop: BLOCK_GAP },
});
