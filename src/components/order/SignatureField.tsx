import { useState } from 'react';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { useDependencies } from '../../context/DependenciesContext';
import { useI18n } from '../../i18n';
import type { SignaturePadHandle } from '../../platform/types';
import { createThemedStyles, lightColors, radii, spacing } from '../../theme';
import { Column, Text, useAnnouncement } from '../ui';

/** The screen cannot scroll, so larger text would leave no height for the pad. */
export const MAX_FONT_SCALE = 1.3;

const BORDER_WIDTH = 1.5;

interface SignatureFieldProps {
  padRef: Ref<SignaturePadHandle>;
  hasStrokes: boolean;
  error: string | undefined;
  onStrokeStart: () => void;
}

/** The pad is dark ink on white in both themes, because its image goes into the contract. */
export function SignatureField({
  padRef,
  hasStrokes,
  error,
  onStrokeStart,
}: SignatureFieldProps): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const { SignaturePad } = useDependencies();
  // A message or the offline banner can shrink the frame, which must not crop the signature.
  const [blankPadHeight, setBlankPadHeight] = useState<number>();
  useAnnouncement(error);
  return (
    <Column fill gap="xs" style={styles.field}>
      <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t('order.signature.pad')}
      </Text>
      <View
        style={[styles.frame, Boolean(error) && styles.invalid]}
        onLayout={({ nativeEvent: { layout } }) => {
          if (!hasStrokes) {
            setBlankPadHeight(layout.height - 2 * BORDER_WIDTH);
          }
        }}
      >
        <SignaturePad
          ref={padRef}
          accessibilityLabel={t('order.signature.padLabel')}
          penColor={lightColors.text}
          backgroundColor={lightColors.surface}
          onStrokeStart={onStrokeStart}
          style={hasStrokes && { minHeight: blankPadHeight }}
        />
        <View aria-hidden style={styles.baseline}>
          {!hasStrokes && (
            <Text variant="bodySmall" align="center" style={styles.placeholder}>
              {t('order.signature.padPlaceholder')}
            </Text>
          )}
        </View>
      </View>
      <Text
        role={error ? 'alert' : undefined}
        variant="caption"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        color={error ? 'error' : 'textSecondary'}
      >
        {error ?? t('order.signature.padHint')}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { maxHeight: 320 },
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: lightColors.surface,
  },
  invalid: { borderColor: colors.error },
  baseline: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    bottom: '25%',
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: lightColors.borderStrong,
    pointerEvents: 'none',
  },
  placeholder: { color: lightColors.textPlaceholder },
}));
