import { useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';

import { CarRow } from '../../components/quote/CarSummary';
import { QuoteCard } from '../../components/quote/QuoteCard';
import { QuoteListSkeleton } from '../../components/quote/QuoteSkeletons';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  FadeUp,
  ListScreen,
  OfflineHint,
  Screen,
  Text,
  useToast,
} from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  quoteKeys,
  useDeleteQuoteMutation,
  useQuotesQuery,
} from '../../hooks/useQuotes';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useI18n } from '../../i18n';
import { openTab, useAppNavigation } from '../../navigation/rootNavigation';
import { requestSignIn } from '../../navigation/signInFlow';
import type { Schemas } from '../../services/api';

type Quote = Schemas['Quote'];

export function QuotesScreen(): ReactNode {
  const { t } = useI18n();
  const { token } = useSession();
  // The key discards an open confirmation sheet when the user changes.
  return token ? (
    <SavedQuotes key={token} />
  ) : (
    <Screen title={t('quote.listTitle')}>
      <NoQuotes>
        <Button
          variant="ghost"
          label={t('quote.signInToSee')}
          onPress={() => requestSignIn()}
        />
      </NoQuotes>
    </Screen>
  );
}

function NoQuotes({ children }: PropsWithChildren): ReactNode {
  const { t } = useI18n();
  return (
    <EmptyState
      icon="calculator-outline"
      title={t('quote.empty')}
      action={{ label: t('showroom.open'), onPress: () => openTab('Showroom') }}
    >
      {children}
    </EmptyState>
  );
}

function SavedQuotes(): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const quotesQuery = useQuotesQuery();
  useRefetchOnFocus(quoteKeys.list);
  const [quoteToDelete, setQuoteToDelete] = useState<Quote | null>(null);

  return (
    <>
      <ListScreen
        title={t('quote.listTitle')}
        query={quotesQuery}
        skeleton={<QuoteListSkeleton />}
        empty={<NoQuotes />}
        renderItem={({ item, index }) => (
          <FadeUp index={index}>
            <QuoteCard
              quote={item}
              onPress={() =>
                navigation.navigate('DetailedQuote', { quoteId: item.id })
              }
              onDelete={() => setQuoteToDelete(item)}
            />
          </FadeUp>
        )}
        listFooter={
          quotesQuery.data?.length ? (
            <Text variant="caption" color="textSecondary" align="center">
              {t('quote.delete.hint')}
            </Text>
          ) : undefined
        }
      />
      {quoteToDelete && (
        <DeleteQuoteSheet
          quote={quoteToDelete}
          onClose={() => setQuoteToDelete(null)}
        />
      )}
    </>
  );
}

function DeleteQuoteSheet({
  quote,
  onClose,
}: {
  quote: Quote;
  onClose: () => void;
}): ReactNode {
  const { t } = useI18n();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const deleteMutation = useDeleteQuoteMutation();

  function deleteQuote(): void {
    deleteMutation.mutate(quote.id, {
      onSuccess: () => {
        onClose();
        showToast({ message: t('quote.delete.done') });
      },
    });
  }

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      onClose={onClose}
      title={t('quote.delete.title')}
      message={quote.orderId ? t('quote.delete.orderKept') : undefined}
      confirmLabel={t('common.delete')}
      isLoading={deleteMutation.isPending}
      isConfirmDisabled={!isOnline}
      error={deleteMutation.error}
      onConfirm={deleteQuote}
    >
      <CarRow car={quote.car} />
      <OfflineHint />
    </ConfirmSheet>
  );
}
