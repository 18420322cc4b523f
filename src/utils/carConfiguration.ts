import type { Schemas } from '../services/api';

type QuoteRequest = Schemas['QuoteRequest'];

/** A quote in progress. The Configurator chooses the required part, and the Detailed Quote the rest. */
export type CarConfiguration = Pick<
  QuoteRequest,
  'gradeId' | 'bodyColourId' | 'interiorColourId'
> &
  Partial<QuoteRequest>;

/** The link that opens this build. It carries no postcode or other personal data. */
export function createBuildUrl(
  apiBaseUrl: string,
  modelId: string,
  {
    gradeId,
    bodyColourId,
    interiorColourId,
    accessoryIds = [],
  }: CarConfiguration,
): string {
  const query = new URLSearchParams({
    modelId,
    gradeId,
    bodyColourId,
    interiorColourId,
  });
  if (accessoryIds.length > 0) {
    query.append('accessoryIds', accessoryIds.join(','));
  }
  return `${apiBaseUrl}/build?${query.toString()}`;
}
