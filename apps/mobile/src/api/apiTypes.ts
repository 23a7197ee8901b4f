import type { paths } from '@dotori/api-types';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The URL templates that the server documents for `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

interface JsonContent<Body> {
  content: { 'application/json': Body };
}

type UrlParameters<Operation> = Operation extends { parameters: infer Parameters }
  ? Pick<Parameters, keyof Parameters & ('path' | 'query')>
  : never;

type BodyParameter<Operation> = Operation extends { requestBody: JsonContent<infer Body> }
  ? { body: Body }
  : Operation extends { requestBody?: never }
    ? { body?: never }
    : Operation extends { requestBody?: JsonContent<infer Body> }
      ? { body?: Body }
      : { body: FormData };

type SuccessBody<Operation> = Operation extends { responses: infer Responses }
  ? Responses[keyof Responses & (200 | 201 | 202 | 204)] extends JsonContent<infer Body>
    ? Body
    : undefined
  : never;

export type ApiRequest<Method extends HttpMethod, Path extends keyof paths> = UrlParameters<paths[Path][Method]> &
  BodyParameter<paths[Path][Method]>;

export type ApiResponse<Method extends HttpMethod, Path extends keyof paths> = SuccessBody<paths[Path][Method]>;

export interface RequestOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

/** The request argument is optional only when the operation has no required part. */
export type RequestArguments<Method extends HttpMethod, Path extends keyof paths> =
  Record<string, never> extends ApiRequest<Method, Path>
    ? [request?: ApiRequest<Method, Path> & RequestOptions]
    : [request: ApiRequest<Method, Path> & RequestOptions];

export type ApiMethod<Method extends HttpMethod> = <Path extends ApiPath<Method>>(
  url: Path,
  ...request: RequestArguments<Method, Path>
) => Promise<ApiResponse<Method, Path>>;
