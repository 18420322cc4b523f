import type { AreaDefinition, TabDefinition } from './areaDefinition';
import type { CarConfiguration } from '../utils/carConfiguration';

export type QuoteRoutes = {
  DetailedQuote: { configuration: CarConfiguration } | { quoteId: string };
};

export const quoteArea: AreaDefinition<QuoteRoutes> = {
  screens: {},
};

export const quotesTab: TabDefinition = { component: () => null };
