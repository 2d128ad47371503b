import type { paths } from './generated/schema';

export type Method = 'get' | 'post' | 'put' | 'delete';

export type PathFor<M extends Method> = {
  [Path in keyof paths]: paths[Path] extends Record<M, object> ? Path : never;
}[keyof paths];

type Operation<M extends Method, Path extends PathFor<M>> = paths[Path][M];

type JsonContent<Body> = { content: { 'application/json': Body } };

type ParameterOptions<Op> = Op extends { parameters: infer Parameters } ? Omit<Parameters, 'header' | 'cookie'> : never;

type BodyOption<Op> = Op extends { requestBody?: infer Content }
  ? NonNullable<Content> extends JsonContent<infer Body>
    ? { body?: Body }
    : { body: Uint8Array }
  : never;

export type RequestOptions<M extends Method, Path extends PathFor<M>> = ParameterOptions<Operation<M, Path>> &
  BodyOption<Operation<M, Path>> &
  Pick<UntypedOptions, 'headers' | 'signal' | 'timeoutMs'>;

export type ResponseBody<M extends Method, Path extends PathFor<M>> =
  Operation<M, Path> extends { responses: { 200: JsonContent<infer Body> } } ? Body : never;

export interface UntypedOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  timeoutMs?: number;
  responseType?: 'arraybuffer';
}
