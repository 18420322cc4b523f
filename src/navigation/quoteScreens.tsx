import type { QuoteSubmission } from '../hooks/useQuotes';
import { DetailedQuoteScreen } from '../screens/quote/DetailedQuoteScreen';
import { QuoteLinkScreen } from '../screens/quote/QuoteLinkScreen';
import { QuotesScreen } from '../screens/quote/QuotesScreen';
import type { CarConfiguration } from '../utils/carConfiguration';
import type { AreaDefinition, TabDefinition } from './areaDefinition';

export type QuoteRoutes = {
  DetailedQuote:
    | {
        configuration: CarConfiguration;
        pendingAction?: QuoteSubmission;
        quoteId?: never;
      }
    | { quoteId: string; configuration?: never; pendingAction?: never };
  QuoteLink: { quoteId: string };
};

export const quoteArea: AreaDefinition<QuoteRoutes> = {
  screens: { DetailedQuote: DetailedQuoteScreen, QuoteLink: QuoteLinkScreen },
  screenOptions: { QuoteLink: { animation: 'none' } },
  links: { QuoteLink: 'quotes/:quoteId' },
};

export const quotesTab: TabDefinition = { component: QuotesScreen };
