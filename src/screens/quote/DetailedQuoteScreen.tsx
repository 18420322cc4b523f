import type { ReactNode } from 'react';

import { QuoteEditor } from '../../components/quote/QuoteEditor';
import { DetailedQuoteSkeleton } from '../../components/quote/QuoteSkeletons';
import { UnavailableModel } from '../../components/showroom/UnavailableModel';
import {
  EmptyState,
  QueryState,
  Screen,
  SignedOutState,
} from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useCatalogueQuery } from '../../hooks/useCatalogue';
import { quoteKeys, useQuoteQuery } from '../../hooks/useQuotes';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useI18n } from '../../i18n';
import { openTab } from '../../navigation/rootNavigation';
import type { ScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services/ApiError';
import { findBuild, omitUnofferedAccessories } from '../../utils/catalogue';

export function DetailedQuoteScreen({
  route: { params },
}: ScreenProps<'DetailedQuote'>): ReactNode {
  const { t } = useI18n();
  const { isSignedIn } = useSession();
  const catalogueQuery = useCatalogueQuery();
  const quoteQuery = useQuoteQuery(params.quoteId);

  useRefetchOnFocus(quoteKeys.details);

  const savedQuote = quoteQuery.data;
  const configuration = params.configuration ?? savedQuote;
  const models = catalogueQuery.data?.models;
  const build =
    models && configuration ? findBuild(models, configuration) : null;
  const car = savedQuote?.car ?? build?.car;

  if (hasErrorCode(quoteQuery.error, 'not_found')) {
    return (
      <Screen title={t('quote.title')}>
        <EmptyState
          icon="calculator-outline"
          title={t('quote.notFound.title')}
          message={t('quote.notFound.message')}
          action={{
            label: t('quote.notFound.open'),
            onPress: () => openTab('Quotes'),
          }}
        />
      </Screen>
    );
  }
  if (models && configuration && car) {
    return (
      <QuoteEditor
        configuration={
          savedQuote ?? omitUnofferedAccessories(configuration, build)
        }
        car={car}
        build={build}
        savedQuote={savedQuote}
        pendingAction={params.pendingAction}
      />
    );
  }
  return (
    <Screen title={t('quote.title')}>
      {params.quoteId && !isSignedIn ? (
        <SignedOutState
          icon="calculator-outline"
          title={t('quote.signInToOpen')}
        />
      ) : (
        <QueryState<unknown>
          query={configuration ? catalogueQuery : quoteQuery}
          skeleton={<DetailedQuoteSkeleton />}
        >
          {() => <UnavailableModel />}
        </QueryState>
      )}
    </Screen>
  );
}
