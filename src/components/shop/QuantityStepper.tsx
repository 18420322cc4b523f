import { useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';

import { useI18n } from '../../i18n';
import { createThemedStyles, radii } from '../../theme';
import { MAX_QUANTITY } from '../../utils/cart';
import {
  Column,
  IconButton,
  Notice,
  Row,
  Text,
  useChangeAnnouncement,
} from '../ui';

interface QuantityStepperProps extends PropsWithChildren {
  productName: string;
  quantity: number;
  maxQuantity: number;
  onChange: (quantity: number) => void;
}

/** Increase stays enabled at `maxQuantity`, where it explains the cap. `children` precede the control. */
export function QuantityStepper({
  productName,
  quantity,
  maxQuantity,
  onChange,
  children,
}: QuantityStepperProps): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const [isCapExceeded, setIsCapExceeded] = useState(false);
  const quantityLabel = t('shop.quantity.value', { quantity });
  useChangeAnnouncement(quantityLabel);

  function requestQuantity(requestedQuantity: number): void {
    setIsCapExceeded(requestedQuantity > maxQuantity);
    onChange(Math.min(requestedQuantity, maxQuantity));
  }

  return (
    <Column gap="xs">
      <Row gap="xs" justify="space-between" wrap>
        {children}
        <Row style={styles.stepper}>
          <IconButton
            icon="remove"
            label={t('shop.quantity.decrease', { productName })}
            disabled={quantity <= 1}
            onPress={() => requestQuantity(quantity - 1)}
          />
          <Text
            variant="bodyStrong"
            align="center"
            aria-label={quantityLabel}
            style={styles.quantity}
          >
            {quantity}
          </Text>
          <IconButton
            icon="add"
            label={t('shop.quantity.increase', { productName })}
            onPress={() => requestQuantity(quantity + 1)}
          />
        </Row>
      </Row>
      {isCapExceeded && quantity === maxQuantity && (
        <Notice
          tone="warning"
          message={t(getCapMessageKey(maxQuantity), { maxQuantity })}
        />
      )}
    </Column>
  );
}

export function getCapMessageKey(
  maxQuantity: number,
): 'shop.quantity.stockCap' | 'shop.quantity.orderCap' {
  return maxQuantity < MAX_QUANTITY
    ? 'shop.quantity.stockCap'
    : 'shop.quantity.orderCap';
}

const useStyles = createThemedStyles(colors => ({
  stepper: { borderRadius: radii.full, backgroundColor: colors.surfaceMuted },
  quantity: { minWidth: 28, fontVariant: ['tabular-nums'] },
}));
