import type { PropsWithChildren, ReactNode } from 'react';

import { useI18n } from '../../i18n';
import { createThemedStyles, radii, spacing, typography } from '../../theme';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  /** Help text under the control, which `error` replaces. */
  hint?: string;
  error?: string;
  isOptional?: boolean;
  /** Limits text scaling on a screen that cannot scroll. */
  maxFontSizeMultiplier?: number;
}

/** The label above any form control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  isOptional,
  maxFontSizeMultiplier,
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  const { t } = useI18n();
  useAnnouncement(error);
  return (
    <Column gap="xs">
      <Row gap="xs" wrap>
        <Text variant="label" maxFontSizeMultiplier={maxFontSizeMultiplier}>
          {label}
        </Text>
        {isOptional && (
          <Text variant="caption" color="textSecondary">
            {t('common.optional')}
          </Text>
        )}
      </Row>
      {children}
      {error ? (
        <Text
          role="alert"
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          variant="caption"
          color="error"
        >
          {error}
        </Text>
      ) : hint ? (
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={maxFontSizeMultiplier}
        >
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** The filled box shared by text and select fields. */
export const useFieldStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 52,
    paddingHorizontal: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
  },
  focused: { borderColor: colors.primaryText },
  invalid: { borderColor: colors.error },
  disabled: { opacity: 0.6 },
  value: { flex: 1, paddingVertical: spacing.sm },
  input: {
    alignSelf: 'stretch',
    minWidth: 0,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
}));
