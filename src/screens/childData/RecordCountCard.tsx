import { Fragment, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChildRecordKind, DeletedRecordCount } from '@/api/schema';
import { Divider } from '@/components/ui/Divider';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Hue } from '@/theme/colors';

import { KIND_ICONS, sumCounts } from './recordKinds';

const COLLAPSED_ROW_COUNT = 5;

interface RecordCountCardProps {
  hue: Hue;
  title: string;
  subtitle: string;
  leading: ReactNode;
  counts: DeletedRecordCount[];
  onOpenHeader?: () => void;
  onOpenKind?: (kind: ChildRecordKind) => void;
}

export function RecordCountCard({
  hue,
  title,
  subtitle,
  leading,
  counts,
  onOpenHeader,
  onOpenKind,
}: RecordCountCardProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(onOpenKind === undefined);
  const total = sumCounts(counts);
  const header = (
    <>
      {leading}
      <View style={styles.titles}>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </View>
      <View>
        <Text variant="numeral" align="right">
          {total}
        </Text>
        <Text variant="caption" color="textSecondary" align="right">
          {t('childData.recordUnit', { count: total })}
        </Text>
      </View>
    </>
  );
  return (
    <HeroCard hue={hue} contentStyle={styles.content}>
      {onOpenHeader ? (
        <Touchable onPress={onOpenHeader} style={styles.header}>
          {header}
          <Icon name="chevronRight" size={18} color="textSecondary" />
        </Touchable>
      ) : (
        <View style={styles.header}>{header}</View>
      )}
      {counts.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT).map(({ kind, count }) => (
        <Fragment key={kind}>
          <Divider />
          <ListRow
            title={t(`childData.kinds.${kind}`)}
            leading={<IconTile {...KIND_ICONS[kind]} size={32} />}
            trailing={<Text variant="numeralS">{count}</Text>}
            onPress={onOpenKind && (() => onOpenKind(kind))}
          />
        </Fragment>
      ))}
      {!isExpanded && (
        <>
          <Divider />
          <ListRow
            title={t('childData.otherKinds')}
            leading={<IconTile icon="menu" size={32} />}
            trailing={
              <>
                <Text variant="numeralS">{sumCounts(counts.slice(COLLAPSED_ROW_COUNT))}</Text>
                <Icon name="chevronDown" size={18} color="accent" />
              </>
            }
            aria-expanded={false}
            hasChevron={false}
            onPress={() => setIsExpanded(true)}
          />
        </>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  content: { padding: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  titles: { flex: 1 },
});
