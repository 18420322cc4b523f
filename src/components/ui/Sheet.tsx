import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useI18n } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

export interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  /** Called when the user closes the sheet; the owner then sets `isOpen` to false. */
  onClose: () => void;
  title: string;
  /** False while a request is running that the user must see the result of. */
  isDismissible?: boolean;
}

/**
 * A modal bottom sheet as tall as its content, which scrolls beyond the screen's height.
 * `children` mount when it opens, outside the screen's own React contexts.
 */
export function Sheet({ isOpen, ...props }: SheetProps): ReactNode {
  // Sheets are drawn above every screen, so one must hide while another screen, such as Sign-in, covers its own.
  const isFocused = useIsFocused();
  return isOpen && isFocused && <OpenSheet {...props} />;
}

/** Keeps VoiceOver inside the sheet. */
function ModalContainer({ children }: PropsWithChildren): ReactNode {
  return (
    <View accessibilityViewIsModal style={useStyles().container}>
      {children}
    </View>
  );
}

// BottomSheetModal plays its closing animation when it unmounts.
function OpenSheet({
  onClose,
  title,
  isDismissible = true,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        if (isDismissible) {
          onClose();
        }
        return true;
      },
    );
    return () => subscription.remove();
  }, [isDismissible, onClose]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        accessibilityRole="none"
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={isDismissible ? 'close' : 'none'}
      />
    ),
    [isDismissible],
  );

  // `onDismiss` also fires after unmounting, when it must not close a sheet opened since.
  function handleDismiss(): void {
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // By default the sheet is one accessibility element, which hides its content.
      accessible={false}
      accessibilityRole="none"
      stackBehavior="push"
      topInset={insets.top + spacing.xl}
      enablePanDownToClose={isDismissible}
      keyboardBlurBehavior="restore"
      containerComponent={ModalContainer}
      backdropComponent={renderBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={isDismissible ? onClose : undefined}
          style={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          <Row gap="xs">
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              label={t('common.close')}
              variant="filled"
              disabled={!isDismissible}
              onPress={onClose}
            />
          </Row>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  background: { borderRadius: radii.sheet, backgroundColor: colors.sheet },
  handle: { width: 40, backgroundColor: colors.borderStrong },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen },
  title: { flex: 1 },
}));
