import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';
import { RADII } from '@/theme/layout';

import { Icon } from './Icon';
import { Text } from './Text';

/** Filled with a star for the current PR, outlined for a mark that was a PR on its day. */
export function PersonalRecordBadge({ isCurrent = true }: { isCurrent?: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t(isCurrent ? 'common.personalRecord' : 'common.earlierPersonalRecord')}
      style={[styles.badge, isCurrent && styles.current]}
    >
      {isCurrent && <Icon name="star" size={11} color="onPersonalRecord" />}
      <Text variant="badge" color={isCurrent ? 'onPersonalRecord' : 'personalRecord'}>
        {t('common.personalRecordShort')}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: RADII.recordBadge,
    borderWidth: 1,
    borderColor: colors.personalRecord,
  },
  current: { borderColor: colors.personalRecordFill, backgroundColor: colors.personalRecordFill },
}));
