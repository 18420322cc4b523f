import type { DocumentSource, DocumentSummary } from '../hooks/useDocuments';
import { DocumentScreen } from '../screens/documents/DocumentScreen';
import type { AreaDefinition } from './areaDefinition';

export type DocumentsRoutes = {
  Document: { kind: DocumentSummary['kind']; source: DocumentSource };
};

export const documentsArea: AreaDefinition<DocumentsRoutes> = {
  screens: { Document: DocumentScreen },
};
