import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useIsOnline } from '@/hooks/useSyncStatus';
import type { IconName } from '@/theme/icons';

interface ImportIntroductionProps extends ComponentProps<typeof EmptyState> {
  tips: { icon: IconName; title: string; subtitle: string }[];
}

export function ImportIntroduction({ tips, ...stateProps }: ImportIntroductionProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      <EmptyState {...stateProps}>
        {!isOnline && (
          <Badge hue="warning" icon="offline" label={t('rosterImport.file.needsSignal')} />
        )}
      </EmptyState>
      <ListCard>
        {tips.map(({ icon, title, subtitle }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={subtitle}
            leading={<IconTile icon={icon} hue={stateProps.hue} />}
          />
        ))}
      </ListCard>
    </>
  );
}
