import type { UseQueryResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { useI18n } from '../../i18n';
import type { Schemas } from '../../services/api';
import { spacing } from '../../theme';
import {
  Button,
  Card,
  DocumentSkeleton,
  DocumentText,
  Notice,
  QueryState,
  Screen,
} from '../ui';
import type { ScreenScrollRef } from '../ui';
import { CheckoutSteps } from './CheckoutSteps';

interface ContractReaderProps {
  contractQuery: UseQueryResult<Schemas['Contract']>;
  expiresAt: string | null;
  onAccept: (contractText: string) => void;
}

/** The contract, which can be accepted once it has been scrolled to its end. */
export function ContractReader({
  contractQuery,
  expiresAt,
  onAccept,
}: ContractReaderProps): ReactNode {
  const { t } = useI18n();
  const scrollRef = useRef<ScreenScrollRef>(null);
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  const contract = contractQuery.data;

  function handleScroll({
    nativeEvent: { contentOffset, layoutMeasurement, contentSize },
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const remainingHeight =
      contentSize.height - contentOffset.y - layoutMeasurement.height;
    if (contract && remainingHeight < spacing.xxxl) {
      setHasReachedEnd(true);
    }
  }

  function scrollToEnd(): void {
    scrollRef.current?.scrollToEnd();
    // A contract that fits the screen raises no scroll event.
    setHasReachedEnd(true);
  }

  return (
    <Screen
      title={t('order.signature.title')}
      top={<CheckoutSteps step="sign" />}
      scrollRef={scrollRef}
      onScroll={handleScroll}
      footer={
        contract &&
        (hasReachedEnd ? (
          <Button
            label={t('order.signature.accept')}
            onPress={() => onAccept(contract.text)}
          />
        ) : (
          <Button
            variant="secondary"
            icon="arrow-down"
            label={t('order.signature.scrollToEnd')}
            onPress={scrollToEnd}
          />
        ))
      }
    >
      <QueryState query={contractQuery} skeleton={<DocumentSkeleton />}>
        {({ text }) => (
          <>
            {expiresAt && (
              <Notice
                icon="document-text"
                title={t('order.signature.placed')}
                message={t('order.signature.deadline', { expiresAt })}
              />
            )}
            <Card>
              <DocumentText text={text} />
            </Card>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
