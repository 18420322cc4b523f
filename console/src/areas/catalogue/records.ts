import { api, client, getData, type Schemas } from '../../api/client';
import type { QueryResult } from '../../components/QueryState';
import { getLocalizedText } from '../../utils/format';

const SORT_ORDER_STEP = 10;

/** A model with its own grades and colours. */
export interface ModelRecords {
  model: Schemas['ModelRecord'];
  grades: Schemas['GradeRecord'][];
  colours: Schemas['ColourRecord'][];
}

export function useRecordsQuery(): QueryResult<Schemas['CatalogueRecords']> {
  // openapi-fetch widens the tuples of a response, such as a camera's points, to arrays.
  return api.useQuery('get', '/operator/catalogue') as QueryResult<
    Schemas['CatalogueRecords']
  >;
}

/** The models as the app shows them. Undefined while they load. */
export function useOfferedModels(): Schemas['Model'][] | undefined {
  return api.useQuery('get', '/catalogue').data?.models as
    Schemas['Model'][] | undefined;
}

export function selectModelRecords(
  records: Schemas['CatalogueRecords'],
  model: Schemas['ModelRecord'],
): ModelRecords {
  return {
    model,
    grades: records.grades.filter(
      ({ details }) => details.modelId === model.id,
    ),
    colours: records.colours.filter(
      ({ details }) => details.modelId === model.id,
    ),
  };
}

export function selectColours(
  colours: Schemas['ColourRecord'][],
  kind: Schemas['ColourKind'],
): Schemas['ColourRecord'][] {
  return colours.filter(({ details }) => details.kind === kind);
}

export function getModelName(
  records: Schemas['CatalogueRecords'],
  modelId: string | null,
): string | undefined {
  const model = records.models.find(({ id }) => id === modelId);
  return model && getLocalizedText(model.details.name);
}

export function getNextSortOrder(
  records: { details: { sortOrder: number } }[],
): number {
  return (
    Math.max(0, ...records.map(({ details }) => details.sortOrder)) +
    SORT_ORDER_STEP
  );
}

export function updateModel({
  id,
  version,
  details,
}: Schemas['ModelRecord']): Promise<{ version: number }> {
  return getData(
    client.PUT('/operator/models/{id}', {
      params: { path: { id } },
      body: { version, details },
    }),
  );
}

export function updateGrade({
  id,
  version,
  details,
}: Schemas['GradeRecord']): Promise<{ version: number }> {
  return getData(
    client.PUT('/operator/grades/{id}', {
      params: { path: { id } },
      body: { version, details },
    }),
  );
}
