import {once} from 'node:events';
import {createServer, type IncomingHttpHeaders} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import type {ErrorCode} from '../../src/services/api';

export interface RecordedRequest {
  /** The method and the path, such as "GET /me". */
  route: string;
  query: Record<string, string>;
  headers: IncomingHttpHeaders;
  /** Parsed if it is JSON, and otherwise text. */
  body: unknown;
}

/** A handler's result that answers with an API error. */
export class Failure {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
  ) {}
}

/** A handler's result that closes the connection without a response. */
export const DROP_CONNECTION = Symbol('dropConnection');

/** A response body, or a function that returns or resolves to one. Null answers 204. */
export type Route =
  | object
  | null
  | typeof DROP_CONNECTION
  | ((request: RecordedRequest) => unknown);

/** Starts an HTTP server on a loopback port that answers from `routes`, and 404 otherwise. */
export const startApiServer = async (routes: Record<string, Route>) => {
  const state = {
    routes,
    requests: [] as RecordedRequest[],
    /** Server time minus real time, in milliseconds. */
    clockOffset: 0,
    isOffline: false,
  };
  const server = createServer(async (incoming, response) => {
    const url = new URL(incoming.url ?? '', 'http://localhost');
    const content = await text(incoming);
    const request = {
      route: `${incoming.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      headers: incoming.headers,
      body:
        content && incoming.headers['content-type']?.includes('json')
          ? JSON.parse(content)
          : content,
    };
    state.requests.push(request);
    const route = state.isOffline
      ? DROP_CONNECTION
      : state.routes[request.route];
    const result = typeof route === 'function' ? await route(request) : route;
    if (result === DROP_CONNECTION) {
      incoming.socket.destroy();
      return;
    }
    response.setHeader('X-Server-Time', Date.now() + state.clockOffset);
    response.setHeader('Connection', 'close');
    if (result === null) {
      response.writeHead(204).end();
      return;
    }
    const body = result ?? new Failure(404, 'not_found');
    response.writeHead(body instanceof Failure ? body.status : 200, {
      'Content-Type': 'application/json',
    });
    response.end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(state, {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    listRequests: (route: string) =>
      state.requests.filter(request => request.route === route),
    close: () => {
      server.closeAllConnections();
      server.close();
    },
  });
};

export type ApiServer = Awaited<ReturnType<typeof startApiServer>>;
