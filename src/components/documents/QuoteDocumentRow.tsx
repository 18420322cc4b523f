import type { ReactNode } from 'react';

import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import { ListRow, RowGroup } from '../ui';

interface QuoteDocumentRowProps {
  quoteId: string;
  /** The document shows the saved quote, which would differ from the screen. */
  hasUnsavedChanges: boolean;
}

export function QuoteDocumentRow({
  quoteId,
  hasUnsavedChanges,
}: QuoteDocumentRowProps): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="document-text-outline"
        title={t('documents.savedQuote.title')}
        description={t(
          hasUnsavedChanges
            ? 'documents.savedQuote.unsaved'
            : 'documents.savedQuote.description',
        )}
        disabled={hasUnsavedChanges}
        onPress={() =>
          navigation.navigate('Document', {
            kind: 'quote',
            source: { quoteId },
          })
        }
      />
    </RowGroup>
  );
}
