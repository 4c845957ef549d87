import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';
import { PHONE_GUTTER } from '@/theme/layout';

import { EmptyState } from './ui/EmptyState';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(): void {
    hideSplashScreen();
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState
        hue="danger"
        icon="alert"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.tryAgain'), icon: 'retry', onPress: onRetry }}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, padding: PHONE_GUTTER, backgroundColor: colors.background },
}));
