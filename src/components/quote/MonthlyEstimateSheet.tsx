import { useState } from 'react';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useMonthlyEstimateQuery } from '../../hooks/useQuotes';
import { formatNumber, formatYen, useI18n } from '../../i18n';
import {
  createThemedStyles,
  radii,
  spacing,
  typography,
  useTheme,
} from '../../theme';
import { extractDigits } from '../../utils/digits';
import {
  AmountRow,
  Column,
  ErrorNotice,
  Field,
  OfflineHint,
  Price,
  SegmentedControl,
  Sheet,
  Text,
  TextField,
  useChangeAnnouncement,
} from '../ui';

const TERM_MONTH_OPTIONS = [24, 36, 48, 60, 84];
const DEFAULT_TERM_MONTHS = 60;

interface MonthlyEstimateSheetProps {
  totalJpy: number;
  isOpen: boolean;
  onClose: () => void;
}

export function MonthlyEstimateSheet({
  totalJpy,
  isOpen,
  onClose,
}: MonthlyEstimateSheetProps): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const [downPaymentJpy, setDownPaymentJpy] = useState(0);
  const [termMonths, setTermMonths] = useState(DEFAULT_TERM_MONTHS);
  const isValid = downPaymentJpy < totalJpy;
  const estimateQuery = useMonthlyEstimateQuery(
    isOpen && isValid ? { totalJpy, downPaymentJpy, termMonths } : null,
  );
  const estimate =
    isValid && !estimateQuery.isPaused ? estimateQuery.data : undefined;
  useChangeAnnouncement(
    estimate &&
      `${t('quote.monthly.payment')} ${formatYen(estimate.monthlyPaymentJpy)}`,
  );

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('quote.monthly.title')}>
      <Column
        gap="xs"
        style={[
          styles.result,
          estimate && estimateQuery.isPlaceholderData && styles.stale,
        ]}
      >
        <Column accessible align="center">
          <Text variant="label" color="textSecondary">
            {t('quote.monthly.payment')}
          </Text>
          <MonthlyPayment
            amountJpy={estimate?.monthlyPaymentJpy}
            isLoading={estimateQuery.isFetching}
          />
        </Column>
        <AmountRow
          label={t('quote.monthly.principal')}
          amountJpy={estimate?.principalJpy ?? 0}
          amountText={estimate ? undefined : '—'}
        />
        <AmountRow
          label={
            estimate
              ? t('quote.monthly.interestAtRate', {
                  ratePercent: estimate.annualRateBasisPoints / 100,
                })
              : t('quote.monthly.interest')
          }
          amountJpy={estimate?.totalInterestJpy ?? 0}
          amountText={estimate ? undefined : '—'}
        />
      </Column>
      <ErrorNotice
        error={estimateQuery.error}
        onRetry={() => estimateQuery.refetch()}
      />
      <OfflineHint />
      <Field label={t('quote.monthly.term')}>
        <SegmentedControl
          label={t('quote.monthly.term')}
          options={TERM_MONTH_OPTIONS.map(value => ({
            value,
            label: String(value),
          }))}
          value={termMonths}
          onChange={setTermMonths}
        />
      </Field>
      <DownPaymentField
        initialAmountJpy={downPaymentJpy}
        onChange={setDownPaymentJpy}
        error={
          isValid
            ? undefined
            : t('quote.monthly.downPaymentTooLarge', { totalJpy })
        }
      />
      <Text variant="caption" color="textSecondary">
        {t('quote.monthly.disclaimer')}
      </Text>
    </Sheet>
  );
}

interface MonthlyPaymentProps {
  amountJpy: number | undefined;
  isLoading: boolean;
}

function MonthlyPayment({
  amountJpy,
  isLoading,
}: MonthlyPaymentProps): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  const styles = useStyles();
  if (amountJpy !== undefined) {
    return (
      <Price amountJpy={amountJpy} variant="display" color="primaryText" />
    );
  }
  return isLoading ? (
    <ActivityIndicator
      accessibilityLabel={t('common.loading')}
      color={colors.primaryText}
      style={styles.spinner}
    />
  ) : (
    <Text variant="display" color="textSecondary">
      —
    </Text>
  );
}

interface DownPaymentFieldProps {
  initialAmountJpy: number;
  onChange: (amountJpy: number) => void;
  error: string | undefined;
}

/** Holds its own value, as an input in a `Sheet` must. */
function DownPaymentField({
  initialAmountJpy,
  onChange,
  error,
}: DownPaymentFieldProps): ReactNode {
  const { t } = useI18n();
  const [amountJpy, setAmountJpy] = useState(initialAmountJpy);

  function handleChangeText(text: string): void {
    const enteredJpy = Number(extractDigits(text));
    setAmountJpy(enteredJpy);
    onChange(enteredJpy);
  }

  return (
    <TextField
      label={t('quote.monthly.downPayment')}
      icon="logo-yen"
      inputMode="numeric"
      returnKeyType="done"
      placeholder="0"
      maxLength={14}
      value={amountJpy === 0 ? '' : formatNumber(amountJpy)}
      onChangeText={handleChangeText}
      error={error}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  result: {
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primarySurface,
  },
  spinner: { height: typography.display.lineHeight },
  stale: { opacity: 0.6 },
}));
