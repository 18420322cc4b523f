import type { components, paths } from './generated/api';
import { httpClient } from './httpClient';

export type Schemas = components['schemas'];

type Method = 'get' | 'post' | 'put' | 'delete';

type PathWith<M extends Method> = {
  [Path in keyof paths]: paths[Path] extends Record<M, object> ? Path : never;
}[keyof paths];

type BodyOption<Operation> = Operation extends {
  requestBody: { content: infer Content };
}
  ? {
      body: Content extends { 'application/json': infer Json }
        ? Json
        : FormData;
    }
  : { body?: never };

type RequestOptions<Operation> = BodyOption<Operation> &
  (Operation extends { parameters: infer Parameters } ? Parameters : never) & {
    signal?: AbortSignal;
  };

type SuccessBody<Response> = Response extends { content: infer Content }
  ? Content[keyof Content]
  : void;

type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? SuccessBody<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

/** `options` may be omitted when the operation has no required parameter or body. */
type RequestFunction<M extends Method> = <Path extends PathWith<M>>(
  path: Path,
  ...options: object extends RequestOptions<paths[Path][M]>
    ? [options?: RequestOptions<paths[Path][M]>]
    : [options: RequestOptions<paths[Path][M]>]
) => Promise<ResponseBody<paths[Path][M]>>;

interface UntypedOptions {
  path?: Record<string, string | number>;
  query?: object;
  header?: Record<string, string>;
  body?: unknown;
  signal?: AbortSignal;
}

function createRequestFunction<M extends Method>(
  method: M,
): RequestFunction<M> {
  async function sendRequest(
    pathTemplate: string,
    { path = {}, query, header, body, signal }: UntypedOptions = {},
  ): Promise<unknown> {
    const url = pathTemplate.replace(/\{(\w+)\}/g, (_match, name: string) =>
      encodeURIComponent(String(path[name])),
    );
    // Axios defaults to a URL-encoded content type, which Android rejects for FormData.
    const contentType = body instanceof FormData && {
      'Content-Type': 'multipart/form-data',
    };
    const response = await httpClient.request({
      method,
      url,
      params: query,
      headers: { ...contentType, ...header },
      data: body,
      signal,
    });
    return response.data;
  }
  return sendRequest as RequestFunction<M>;
}

/**
 * The server's routes, typed by its OpenAPI document. A failure rejects with `ApiError`.
 *
 * @example api.get('/quotes/{id}', { path: { id }, signal })
 */
export const api = {
  get: createRequestFunction('get'),
  post: createRequestFunction('post'),
  put: createRequestFunction('put'),
  delete: createRequestFunction('delete'),
};
