import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { URL } from 'node:url';

interface RecordedRequest {
  /** Method and path, as in "GET /stories". */
  route: string;
  query: URLSearchParams;
  headers: IncomingHttpHeaders;
  body: any;
}

interface Reply {
  status?: number;
  body?: unknown;
  headers?: Record<string, string>;
}

type Handler = (request: RecordedRequest) => Reply | Promise<Reply>;

const handlers = new Map<string, Handler>();
const requests: RecordedRequest[] = [];

const server = createServer(async (incoming, response) => {
  const url = new URL(incoming.url!, 'http://localhost');
  const rawBody = await text(incoming);
  const request = {
    route: `${incoming.method} ${decodeURIComponent(url.pathname)}`,
    query: url.searchParams,
    headers: incoming.headers,
    body: rawBody ? JSON.parse(rawBody) : undefined,
  };
  requests.push(request);
  const reply =
    (await handlers.get(request.route)?.(request)) ?? buildErrorReply(503, 'no_handler');
  response.writeHead(reply.status ?? 200, {
    'Content-Type': 'application/json',
    Connection: 'close',
    ...reply.headers,
  });
  response.end(JSON.stringify(reply.body));
});

function buildErrorReply(status: number, code: string, headers?: Record<string, string>): Reply {
  return { status, headers, body: { code, message: code } };
}

/** A loopback API, emptied before each test. A route without a handler answers 503. */
export const api = {
  getUrl: () => `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
  getRequests: (route?: string) => requests.filter((request) => !route || request.route === route),
  hasHandler: (route: string) => handlers.has(route),
  setHandler: (route: string, handler: Handler) => void handlers.set(route, handler),
  setResponse: (route: string, body: unknown) => void handlers.set(route, () => ({ body })),
  setError: (route: string, status: number, code = 'error', headers?: Record<string, string>) =>
    void handlers.set(route, () => buildErrorReply(status, code, headers)),
};

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));

beforeEach(() => {
  server.closeAllConnections();
  handlers.clear();
  requests.length = 0;
});

afterAll(() => {
  server.closeAllConnections();
  server.close();
});
