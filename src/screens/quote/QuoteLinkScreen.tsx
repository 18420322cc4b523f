import { useEffect } from 'react';
import type { ReactNode } from 'react';

import type { ScreenProps } from '../../navigation/types';

/** Forwards only a link's `quoteId` to the Detailed Quote, so that a link can never set `pendingAction`. */
export function QuoteLinkScreen({
  route,
  navigation,
}: ScreenProps<'QuoteLink'>): ReactNode {
  const { quoteId } = route.params;
  useEffect(
    () => navigation.replace('DetailedQuote', { quoteId }),
    [navigation, quoteId],
  );
  return null;
}
