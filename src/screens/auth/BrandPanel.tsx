import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HeroCard } from '@/components/ui/HeroCard';
import { IconButton } from '@/components/ui/IconButton';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { useIsTablet } from '@/hooks/useIsTablet';
import { PHONE_GUTTER } from '@/theme/layout';

import { LaneArt } from './LaneArt';

// In a shorter window or with larger text, full-size lanes would run through the tagline.
const FULL_SIZE_MIN_WINDOW_HEIGHT = 800;

/** The logo and the tagline: above the form on a phone, and in a card beside it on a tablet. */
export function BrandPanel({ onBack }: { onBack?: () => void }): ReactElement {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const { height, fontScale } = useWindowDimensions();
  const isShortWindow = height / fontScale < FULL_SIZE_MIN_WINDOW_HEIGHT;
  const content = (
    <>
      {onBack && <IconButton icon="back" label={t('common.back')} onPress={onBack} />}
      <View style={styles.logo}>
        <Logo size={isTablet ? 96 : 76} />
      </View>
      <Text role="heading" variant={isTablet ? 'numeralDisplay' : 'numeralL'}>
        Splitline
      </Text>
      <Text variant={isTablet ? 'heading' : 'body'} color="textSecondary">
        {t('auth.tagline')}
      </Text>
    </>
  );
  return isTablet ? (
    <HeroCard style={styles.card} contentStyle={styles.cardContent}>
      <LaneArt scale={isShortWindow ? 1.6 : 2.3} />
      {content}
    </HeroCard>
  ) : (
    <View style={styles.header}>
      <LaneArt scale={isShortWindow ? 0.7 : 1} />
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexGrow: 1,
    gap: 6,
    marginHorizontal: -PHONE_GUTTER,
    paddingHorizontal: PHONE_GUTTER,
  },
  card: { flex: 1 },
  cardContent: { gap: 6, padding: 36 },
  logo: { flexGrow: 1, justifyContent: 'flex-end', paddingVertical: 12 },
});
