import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTablet } from '@/hooks/useIsTablet';
import { useIsTabRoot } from '@/hooks/useIsTabRoot';
import { createStyleHook } from '@/theme/createStyleHook';
import { BLOCK_GAP, MAX_CONTENT_WIDTH, PHONE_GUTTER, TABLET_GUTTER } from '@/theme/layout';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { Toast } from './Toast';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

interface ScreenLayoutProps extends Partial<ScreenHeaderProps> {
  /** False for a screen whose children hold their own list or fill the height. */
  isScrollable?: boolean;
  /** Lifts MAX_CONTENT_WIDTH on tablets. */
  isFullWidth?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  /** The main actions, pinned above the home bar or the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: safe areas, gutters, header, keyboard handling, toast and footer. */
export function ScreenLayout({
  title,
  overline,
  actions,
  isScrollable = true,
  isFullWidth = false,
  refreshControl,
  footer,
  children,
}: ScreenLayoutProps): ReactElement {
  const styles = useStyles();
  const [footerHeight, setFooterHeight] = useState(0);
  const safeAreaInsets = useSafeAreaInsets();
  // The tab navigator applies the insets of its screens.
  const isTabRoot = useIsTabRoot();
  const insets = isTabRoot
    ? NO_INSETS
    : { ...safeAreaInsets, top: Math.max(safeAreaInsets.top, 8) };
  const column = [
    styles.column,
    !isFullWidth && styles.limitedWidth,
    useIsTablet() && styles.tabletGutter,
  ];

  const bottomBar = (
    <View
      style={[column, styles.bottomBar]}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
  const toast = (
    <View style={styles.toastLayer}>
      <View style={[column, styles.toastAnchor, !footer && styles.toastGap]}>
        <KeyboardStickyView enabled={isScrollable} offset={{ opened: insets.bottom }}>
          <FocusedToast />
        </KeyboardStickyView>
      </View>
    </View>
  );

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {title !== undefined && (
        <View style={column}>
          <ScreenHeader title={title} overline={overline} actions={actions} />
        </View>
      )}
      {isScrollable ? (
        <>
          <View style={styles.fill}>
            <KeyboardAwareScrollView
              bottomOffset={footerHeight + 40}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              contentContainerStyle={[column, styles.scrollContent]}
            >
              {children}
            </KeyboardAwareScrollView>
            {toast}
          </View>
          <KeyboardStickyView enabled={!isTabRoot} offset={{ opened: insets.bottom }}>
            {bottomBar}
          </KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
          <View style={styles.fill}>
            <View style={[column, styles.fill]}>{children}</View>
            {toast}
          </View>
          {bottomBar}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

function FocusedToast(): ReactElement | null {
  return useIsFocused() ? <Toast /> : null;
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: PHONE_GUTTER },
  limitedWidth: { maxWidth: MAX_CONTENT_WIDTH },
  tabletGutter: { paddingHorizontal: TABLET_GUTTER },
  scrollContent: { flexGrow: 1, gap: BLOCK_GAP, paddingBottom: BLOCK_GAP },
  bottomBar: { backgroundColor: colors.background },
  footer: { gap: 8, paddingVertical: 8 },
  toastLayer: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'box-none',
  },
  toastGap: { paddingBottom: 8 },
  toastAnchor: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
}));
