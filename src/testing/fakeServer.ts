import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { DEFAULT_RESPONSES } from './defaultResponses';

export type FakeRequest = {
  method: string;
  path: string;
  pathParams: Record<string, string>;
  /* eslint-disable @typescript-eslint/no-explicit-any -- each test knows its route's shapes */
  query: Record<string, any>;
  body: any;
  /* eslint-enable @typescript-eslint/no-explicit-any */
  authorization: string | undefined;
};
type Handler = (request: FakeRequest) => unknown;

/** Return one from a handler to answer with an error status. */
export class FakeErrorResponse {
  constructor(
    readonly status: number,
    readonly body: unknown,
  ) {}
}

export function buildProblemResponse(status: number, code = 'service_unavailable', fields = {}) {
  const problem = { type: 'about:blank', title: code, status, code, detail: code, errors: [] };
  return new FakeErrorResponse(status, { ...problem, retryAfterSeconds: null, ...fields });
}

let handlers = new Map<string, unknown>();
let faults: { route: string; response: FakeErrorResponse | null }[] = [];
let requests: FakeRequest[] = [];
let isReachable = true;

/** Returns the path parameters if the request matches `route`, such as 'GET /tickets/:ticketId'. */
function matchRoute(route: string, { method, path }: FakeRequest) {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${method} ${path}`);
  return match && { ...match.groups };
}

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const { data, headers } = config;
  const isJson = typeof data === 'string' && String(headers.getContentType()).includes('json');
  const body = typeof data === 'string' ? Object.fromEntries(new URLSearchParams(data)) : data;
  return {
    method: config.method!.toUpperCase(),
    path: config.url!,
    pathParams: {},
    query: config.params ?? {},
    body: isJson ? JSON.parse(data) : body,
    authorization: headers.Authorization as string | undefined,
  };
}

async function runHandler(request: FakeRequest) {
  const literalRoute = `${request.method} ${request.path}`;
  const route = handlers.has(literalRoute)
    ? literalRoute
    : [...handlers.keys()].find((candidate) => matchRoute(candidate, request));
  if (!route) return buildProblemResponse(501, `no handler for ${literalRoute}`);
  request.pathParams = matchRoute(route, request)!;
  const handler = handlers.get(route);
  return typeof handler === 'function' ? handler(request) : handler;
}

async function answerRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  if (!isReachable) throw networkError;
  const request = parseRequest(config);
  requests.push(request);

  const fault = faults.find(({ route }) => matchRoute(route, request));
  faults = faults.filter((otherFault) => otherFault !== fault);
  const result = fault?.response ?? (await runHandler(request));
  if (fault?.response === null) throw networkError;

  const { status, body } =
    result instanceof FakeErrorResponse ? result : { status: 200, body: result };
  const data = JSON.parse(JSON.stringify(body ?? null));
  const response = { status, statusText: '', headers: {}, config, data };
  if (status >= 400) throw new AxiosError(`Status ${status}`, undefined, config, null, response);
  return response;
}

const pendingTimeouts = new Set<ReturnType<typeof setTimeout>>();

axios.defaults.adapter = (config) =>
  new Promise((resolve, reject) => {
    const timeoutError = new AxiosError('Timeout', AxiosError.ECONNABORTED, config);
    const timeoutId = setTimeout(() => reject(timeoutError), config.timeout || 2 ** 30);
    pendingTimeouts.add(timeoutId);
    answerRequest(config)
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId));
  });

/** Answers every axios request in place of the network. It is reset before each test. */
export const fakeServer = {
  /** A handler may be async; one that never resolves makes the request time out. */
  respond(route: string, bodyOrHandler: Handler | object | null) {
    handlers.set(route, bodyOrHandler);
  },
  failNextRequest(route: string, status: number, code?: string, problemFields?: object) {
    faults.push({ route, response: buildProblemResponse(status, code, problemFields) });
  },
  /** The handler runs, but the app sees a network error. */
  dropNextResponse(route: string) {
    faults.push({ route, response: null });
  },
  getRequests: (route: string) => requests.filter((request) => matchRoute(route, request)),
  setReachable(value: boolean) {
    isReachable = value;
  },
  reset() {
    handlers = new Map(Object.entries(DEFAULT_RESPONSES));
    faults = [];
    requests = [];
    isReachable = true;
    pendingTimeouts.forEach(clearTimeout);
    pendingTimeouts.clear();
  },
};

beforeEach(fakeServer.reset);
afterAll(fakeServer.reset);
