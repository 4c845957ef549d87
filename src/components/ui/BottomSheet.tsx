import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {
  type ComponentProps,
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { useIsTablet } from '@/hooks/useIsTablet';
import { SessionContext } from '@/hooks/useSession';
import { createStyleHook } from '@/theme/createStyleHook';
import { BLOCK_GAP, MAX_CONTENT_WIDTH, PHONE_GUTTER, RADII, RAIL_WIDTH } from '@/theme/layout';
import { DURATIONS_MS, EASING } from '@/theme/motion';

import { IconButton } from './IconButton';
import { useSheetRegistration } from './SheetProvider';
import { Text } from './Text';

const LIST_SNAP_POINTS = ['85%'];
const ANIMATION = { duration: DURATIONS_MS.sheet, easing: EASING };
// The library's own views have English labels, and a slider role without actions.
const NOT_ACCESSIBLE = { accessible: false, accessibilityRole: null, accessibilityLabel: null };

export const IsInSheetContext = createContext(false);

export interface BottomSheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet; it must set `isOpen` to false. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Gives the sheet a fixed height, for children that contain a BottomSheetFlatList. */
  hasList?: boolean;
  /** If false, a swipe and a tap on the backdrop do nothing, so `onClose` may keep the sheet open. */
  isDismissible?: boolean;
  children: ReactNode;
}

function Backdrop(props: ComponentProps<typeof BottomSheetBackdrop>): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      {...NOT_ACCESSIBLE}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.4}
    />
  );
}

function InertBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <Backdrop {...props} pressBehavior="none" />;
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

/** VoiceOver skips the siblings of a modal view, which here are the navigator and earlier sheets. */
function ModalContainer({ children }: { children?: ReactNode }): ReactElement {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, useStyles().container]}>
      {children}
    </View>
  );
}

/** Centers a sheet over the screen's content, which a tablet's rail moves to the right. */
function useSheetMargins(): ViewStyle {
  const isSignedIn = useContext(SessionContext) !== undefined;
  const railWidth = useIsTablet() && isSignedIn ? RAIL_WIDTH : 0;
  const margin = Math.max(0, (useWindowDimensions().width - railWidth - MAX_CONTENT_WIDTH) / 2);
  return { marginLeft: railWidth + margin, marginRight: margin };
}

/** `children` render in a portal, outside the route's context, and unmount once the sheet has closed. */
export function BottomSheet({
  isOpen,
  onClose,
  title,
  subtitle,
  hasList = false,
  isDismissible = true,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const margins = useSheetMargins();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  useAndroidBackButton(isOpen, onClose);
  useSheetRegistration(isOpen);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  const content = (
    <IsInSheetContext value>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          styles.content,
          hasList && styles.fill,
          { paddingBottom: insets.bottom + PHONE_GUTTER },
        ]}
      >
        <View style={styles.header}>
          <View style={styles.fill}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {subtitle ? (
              <Text variant="bodySmall" color="textSecondary">
                {subtitle}
              </Text>
            ) : null}
          </View>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {children}
      </View>
    </IsInSheetContext>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      {...NOT_ACCESSIBLE}
      stackBehavior="push"
      topInset={insets.top + 8}
      enableDynamicSizing={!hasList}
      snapPoints={hasList ? LIST_SNAP_POINTS : undefined}
      keyboardBehavior={hasList ? 'fillParent' : 'interactive'}
      keyboardBlurBehavior="restore"
      animationConfigs={ANIMATION}
      enablePanDownToClose={isDismissible}
      backdropComponent={isDismissible ? Backdrop : InertBackdrop}
      containerComponent={ModalContainer}
      style={margins}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      {hasList ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { pointerEvents: 'box-none' },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
    backgroundColor: colors.surfaceOverlay,
  },
  handleArea: { alignItems: 'center', padding: 10 },
  handle: {
    width: 36,
    height: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.borderEmphasis,
  },
  content: { gap: BLOCK_GAP, paddingHorizontal: PHONE_GUTTER },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
}));
