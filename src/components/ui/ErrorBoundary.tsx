import { Component } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useI18n } from '../../i18n';
import type { CrashReporter } from '../../platform/types';
import { createThemedStyles, spacing } from '../../theme';
import { EmptyState } from './EmptyState';

type ErrorBoundaryProps = PropsWithChildren<{ crashReporter: CrashReporter }>;

/** Reports a rendering error, and shows a screen from which `children` can be mounted afresh. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  { hasError: boolean }
> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.crashReporter.captureError(error, { operation: 'render' });
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <RecoveryScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

function RecoveryScreen({ onRestart }: { onRestart: () => void }): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="construct-outline"
        title={t('common.recovery.title')}
        message={t('common.recovery.message')}
        action={{ label: t('common.recovery.restart'), onPress: onRestart }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {
    flex: 1,
    padding: spacing.screen,
    backgroundColor: colors.background,
  },
}));
