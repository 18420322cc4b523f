import { BottomSheetModal } from '@gorhom/bottom-sheet';
import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useI18n } from '../../i18n';
import { spacing } from '../../theme';
import { IconButton } from './IconButton';
import { SheetBody } from './SheetBody';
import {
  SheetBackdrop,
  SheetBackground,
  SheetContainer,
  SheetHandle,
} from './SheetChrome';
import { useSheetRegistration } from './SheetProvider';
import { Row } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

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
 * `children` mount when it opens, outside the screen's own React contexts, and get new
 * props one render late. A text input's `value` must therefore be state inside `children`:
 * a late `value` moves the cursor and cancels IME composition.
 */
export function Sheet({ isOpen, ...props }: SheetProps): ReactNode {
  // Sheets are drawn above every screen, so one must hide while another screen, such as Sign-in, covers its own.
  const isFocused = useIsFocused();
  return isOpen && isFocused && <OpenSheet {...props} />;
}

// BottomSheetModal plays its closing animation when it unmounts.
function OpenSheet({
  onClose,
  title,
  isDismissible = true,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactNode {
  const { t } = useI18n();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const modalRef = useRef<BottomSheetModal>(null);
  useSheetRegistration();
  useAnnouncement(title);
  const hasAnimatedRef = useRef(false);

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      // BottomSheetModal stays on screen if it unmounts before its opening animation starts.
      if (!hasAnimatedRef.current) {
        modal?.dismiss();
      }
    };
  }, []);

  const handleBackPress = useEffectEvent(() => {
    if (isDismissible) {
      onClose();
    }
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, []);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <SheetBackdrop {...props} isDismissible={isDismissible} />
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
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top}
      // The gap is not part of `topInset`: after a window resize, the library ignores a move to position 0.
      maxDynamicContentSize={windowHeight - insets.top - spacing.xl}
      enablePanDownToClose={isDismissible}
      keyboardBlurBehavior="restore"
      containerComponent={SheetContainer}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onAnimate={() => {
        hasAnimatedRef.current = true;
      }}
      onDismiss={handleDismiss}
    >
      <SheetBody
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={isDismissible ? onClose : undefined}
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
      </SheetBody>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
