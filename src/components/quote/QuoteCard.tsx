import { useRef } from 'react';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useI18n } from '../../i18n';
import type { Schemas } from '../../services/api';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Badge, Card, Divider, Icon, Price, Row, Text } from '../ui';
import { CarRow, useCarName } from './CarSummary';

type Quote = Schemas['Quote'];

const STATUS_TONES = {
  expired: 'warning',
  unavailable: 'error',
  ordered: 'success',
} as const;

const DATE_KEYS = {
  valid: 'quote.validUntil',
  expired: 'quote.expiredOn',
  unavailable: 'quote.savedOn',
  ordered: 'quote.savedOn',
} as const;

function QuoteBadge({ quote }: { quote: Quote }): ReactNode {
  const { t } = useI18n();
  return quote.status === 'valid' ? (
    quote.priceUpdate && (
      <Badge tone="primary" label={t('quote.status.pricesUpdated')} />
    )
  ) : (
    <Badge
      tone={STATUS_TONES[quote.status]}
      label={t(`quote.status.${quote.status}`)}
    />
  );
}

interface QuoteCardProps {
  quote: Quote;
  onPress: () => void;
  onDelete: () => void;
}

/** A saved quote. Swiping left reveals Delete, which screen readers get as an action. */
export function QuoteCard({
  quote,
  onPress,
  onDelete,
}: QuoteCardProps): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwiped = useRef(false);
  const { status, createdAt, expiresAt } = quote;
  const name = useCarName(quote.car);

  // The release that ends a swipe, or the tap that closes it, must not open the quote.
  function handlePress(): void {
    if (!isSwiped.current) {
      onPress();
    }
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => {
        isSwiped.current = true;
      }}
      onSwipeableClose={() => {
        isSwiped.current = false;
      }}
      containerStyle={styles.container}
      renderRightActions={() => (
        <Pressable
          role="button"
          aria-label={t('quote.delete.label', { name })}
          onPress={() => {
            swipeableRef.current?.close();
            onDelete();
          }}
          style={({ pressed }) => [
            styles.deleteButton,
            pressed && styles.pressed,
          ]}
        >
          <Icon name="trash-outline" size={22} color="onPrimary" />
          <Text variant="label" color="onPrimary" maxFontSizeMultiplier={1.3}>
            {t('common.delete')}
          </Text>
        </Pressable>
      )}
    >
      <Card
        onPress={handlePress}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={onDelete}
      >
        <CarRow car={quote.car}>
          <QuoteBadge quote={quote} />
        </CarRow>
        <Divider />
        <Row gap="xs" justify="space-between" wrap>
          <Text variant="caption" color="textSecondary">
            {t(DATE_KEYS[status], { createdAt, expiresAt })}
          </Text>
          <Price amountJpy={quote.totalJpy} variant="heading" />
        </Row>
      </Card>
    </Swipeable>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { overflow: 'visible' },
  deleteButton: {
    width: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    marginLeft: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.danger,
  },
  pressed: { opacity: 0.8 },
}));
