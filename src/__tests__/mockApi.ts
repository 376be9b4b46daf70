import type { ErrorCode, Problem } from '../api/types';

export interface RecordedRequest {
  /** Method and path, such as `GET /me`. */
  route: string;
  query: Record<string, string>;
  headers: Headers;
  body: unknown;
}

/** A JSON body, a `Response`, or a function that returns either or throws a network failure. */
type Responder = object | ((request: RecordedRequest) => unknown);

export type MockRoutes = Record<string, Responder>;

export function buildProblem(
  status: number,
  code: ErrorCode,
  details: Partial<Problem> = {},
): Response {
  const problem = { status, code, title: code, detail: code, ...details };
  return new Response(JSON.stringify(problem), { status });
}

export function failConnection(): never {
  throw new TypeError('Network request failed');
}

/** Replaces `fetch`. A route that is not in `routes`, which tests may change, answers 404. */
export function mockApi(initialRoutes: MockRoutes = {}) {
  const routes = { ...initialRoutes };
  const requests: RecordedRequest[] = [];

  jest.spyOn(globalThis, 'fetch').mockImplementation(async input => {
    const { url, method, headers } = input as Request;
    const { pathname, searchParams } = new URL(url);
    const text = await (input as Request).text();
    const request = {
      route: `${method} ${pathname}`,
      query: Object.fromEntries(searchParams),
      headers,
      body: text ? JSON.parse(text) : undefined,
    };
    requests.push(request);

    const responder = routes[request.route] ?? buildProblem(404, 'not_found');
    const result =
      typeof responder === 'function' ? await responder(request) : responder;
    return result instanceof Response
      ? result.clone()
      : new Response(JSON.stringify(result));
  });

  const getRequests = (route: string) =>
    requests.filter(request => request.route === route);
  return { routes, getRequests };
}
