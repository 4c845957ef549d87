import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { Hue } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { useTheme } from '@/theme/ThemeContext';

import { Badge } from './ui/Badge';
import { IconTile } from './ui/IconTile';
import { ListRow } from './ui/ListRow';

const EXPORT_KINDS = {
  marks: { icon: 'chart', hue: 'sprints', format: 'CSV' },
  attendance: { icon: 'checkAll', hue: 'distance', format: 'CSV' },
  roster: { icon: 'members', hue: 'jumps', format: 'CSV' },
  seasonReport: { icon: 'document', hue: 'relays', format: 'PDF' },
  recordCard: { icon: 'star', hue: 'personalRecord', format: 'PNG' },
} satisfies Record<string, { icon: IconName; hue: Hue; format: string }>;

interface ExportRowProps {
  kind: keyof typeof EXPORT_KINDS;
  subtitle: string;
  /** Without it the row is inactive. The row shows a spinner until a returned promise settles. */
  onPress: (() => Promise<void> | void) | undefined;
}

export function ExportRow({ kind, subtitle, onPress }: ExportRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isBusy, setIsBusy] = useState(false);
  const { icon, hue, format } = EXPORT_KINDS[kind];

  async function handlePress(): Promise<void> {
    setIsBusy(true);
    await onPress?.();
    setIsBusy(false);
  }

  return (
    <ListRow
      title={t(`dataExport.${kind}`)}
      titleColor={onPress ? 'text' : 'textSecondary'}
      subtitle={onPress ? subtitle : t('dataExport.nothingToExport')}
      leading={<IconTile icon={icon} hue={onPress ? hue : 'neutral'} />}
      trailing={
        isBusy ? <ActivityIndicator aria-hidden color={colors.accent} /> : <Badge label={format} />
      }
      aria-busy={isBusy}
      hasChevron={false}
      onPress={onPress && (() => void handlePress())}
    />
  );
}
