import { Fragment } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '../../i18n';
import type { Schemas } from '../../services/api';
import { AmountRow, Card, Column, Divider } from '../ui';

type QuoteLine = Schemas['QuoteLine'];

const GROUP_BY_KIND = {
  vehicle: 'vehicle',
  option: 'vehicle',
  accessory: 'accessories',
  transport: 'fees',
  fee: 'fees',
  tax: 'taxes',
  insurance: 'taxes',
} as const satisfies Record<QuoteLine['kind'], string>;

const GROUP_NAMES = [...new Set(Object.values(GROUP_BY_KIND))];

interface QuoteLineListProps {
  lines: readonly QuoteLine[];
  totalJpy: number;
  /** Dims the amounts while newer ones are being calculated. */
  isStale?: boolean;
}

/** A receipt: each group's subtotal above its lines, then the total. */
export function QuoteLineList({
  lines,
  totalJpy,
  isStale = false,
}: QuoteLineListProps): ReactNode {
  const { t, localizeText } = useI18n();
  const groups = GROUP_NAMES.map(name => ({
    name,
    lines: lines.filter(line => GROUP_BY_KIND[line.kind] === name),
  })).filter(group => group.lines.length > 0);

  return (
    <Card>
      <Column gap="md" aria-busy={isStale} style={isStale && styles.stale}>
        {groups.map(group => (
          <Fragment key={group.name}>
            <Column gap="xs">
              <AmountRow
                variant="subtotal"
                label={t(`quote.groups.${group.name}`)}
                amountJpy={group.lines.reduce(
                  (sum, line) => sum + line.amountJpy,
                  0,
                )}
              />
              {group.lines.map(({ key, kind, label, amountJpy }) => (
                <AmountRow
                  key={key}
                  label={localizeText(label)}
                  amountJpy={amountJpy}
                  amountText={
                    kind === 'tax' && amountJpy === 0
                      ? t('quote.exempt')
                      : undefined
                  }
                />
              ))}
            </Column>
            <Divider />
          </Fragment>
        ))}
        <AmountRow
          variant="total"
          label={t('common.total')}
          amountJpy={totalJpy}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ stale: { opacity: 0.45 } });
