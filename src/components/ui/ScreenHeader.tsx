import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsTabRoot } from '@/hooks/useIsTabRoot';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** A string, or a control such as SeasonPicker. */
  overline?: ReactNode;
  /** IconButtons at the trailing edge. */
  actions?: ReactNode;
}

/** A large title on a tab; a back button and a smaller title on a pushed screen. */
export function ScreenHeader({ title, overline, actions }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTabRoot = useIsTabRoot();
  return (
    <View style={styles.header}>
      {!isTabRoot && (
        <IconButton
          icon="back"
          label={t('common.back')}
          onPress={navigation.goBack}
          style={styles.backButton}
        />
      )}
      <View style={styles.titles}>
        {typeof overline === 'string' && overline !== '' ? (
          <Text variant="overline" color="textSecondary" numberOfLines={2}>
            {overline}
          </Text>
        ) : (
          overline || null
        )}
        <Text role="heading" variant={isTabRoot ? 'display' : 'title'} numberOfLines={2}>
          {title}
        </Text>
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 64,
    paddingTop: 4,
    paddingBottom: 12,
  },
  backButton: { marginRight: 4 },
  titles: { flex: 1, gap: 2 },
});
