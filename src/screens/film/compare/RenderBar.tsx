import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CompositeLayout } from '@/api/schema';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { Text } from '@/components/ui/Text';

import type { Comparison } from './useComparison';
import { useRenderRequest } from './useRenderRequest';
import { useFormFactor } from '../playback/useFormFactor';

interface RenderBarProps {
  comparison: Comparison;
  layout: CompositeLayout | undefined;
}

/** The capacity and the Render button. A short phone has room for an icon that opens them in a sheet. */
export function RenderBar({ comparison, layout }: RenderBarProps): ReactElement {
  const { t } = useTranslation();
  const formFactor = useFormFactor(comparison.clips);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { label, capacityText, caption, isAvailable, isSubmitting, requestRender } =
    useRenderRequest(comparison, layout);
  const action = {
    label,
    icon: 'film',
    isDisabled: !isAvailable,
    isSubmitting,
    onPress: (): void => {
      setIsSheetOpen(false);
      requestRender();
    },
  } as const;

  if (formFactor === 'shortPhone')
    return (
      <>
        <IconButton
          icon="film"
          hue="accent"
          label={label}
          isDisabled={isSubmitting}
          onPress={() => setIsSheetOpen(true)}
        />
        <ConfirmSheet
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          title={t('film.render.sheetTitle')}
          subtitle={capacityText}
          message={caption}
          action={action}
        />
      </>
    );

  const isInHeader = formFactor !== 'tallPhone';
  const align = isInHeader ? 'right' : 'left';
  return (
    <View style={styles.bar}>
      <View style={isInHeader ? styles.headerTexts : styles.footerTexts}>
        <Text variant="label" align={align}>
          {capacityText}
        </Text>
        <Text variant="caption" color={isAvailable ? 'textSecondary' : 'warning'} align={align}>
          {caption}
        </Text>
      </View>
      <PrimaryButton {...action} style={formFactor !== 'landscapePhone' && styles.wideButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 4 },
  footerTexts: { flex: 1 },
  headerTexts: { maxWidth: 150 },
  wideButton: { width: 204 },
});
