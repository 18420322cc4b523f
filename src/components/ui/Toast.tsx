import { createContext, useCallback, useEffect, useRef, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRequiredContext } from '../../context/useRequiredContext';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import type { Tone } from '../../theme';
import { FadeUp } from './FadeUp';
import { Icon } from './Icon';
import { TONE_ICONS } from './Notice';
import type { Action } from './Notice';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

interface ToastOptions {
  message: string;
  tone?: Tone;
  /** Such as Undo. Pressing it closes the toast. */
  action?: Action;
}

type ShowToast = (options: ToastOptions) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Returns the function that shows a toast, replacing the current one. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<(ToastOptions & { id: number }) | null>(
    null,
  );
  const lastId = useRef(0);
  const showToast = useCallback<ShowToast>(
    options => setToast({ ...options, id: ++lastId.current }),
    [],
  );
  const closeToast = useCallback(() => setToast(null), []);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast key={toast.id} {...toast} onClose={closeToast} />}
    </ToastContext>
  );
}

function Toast({
  message,
  tone = 'success',
  action,
  onClose,
}: ToastOptions & { onClose: () => void }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const durationMs =
    action || tone === 'error' ? LONG_DURATION_MS : DURATION_MS;

  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(onClose, durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, onClose]);

  // Placed under the header, where it covers neither Back nor the footer's action.
  return (
    <View style={[styles.position, { top: insets.top + sizes.control }]}>
      <FadeUp style={[styles.toast, !action && styles.passThrough]}>
        <Icon name={TONE_ICONS[tone]} color="inverseText" />
        <Text variant="label" color="inverseText" style={styles.message}>
          {message}
        </Text>
        {action && (
          <PressableScale
            onPress={() => {
              onClose();
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="label" color="inversePrimaryText">
              {action.label}
            </Text>
          </PressableScale>
        )}
      </FadeUp>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  position: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  passThrough: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
  },
}));
