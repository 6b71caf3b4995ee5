import {
  AxiosError,
  type AxiosResponse,
  CanceledError,
  type InternalAxiosRequestConfig,
} from "axios";
import type { ErrorResponse } from "@/api/generated";

export type FakeRequest = {
  /** Parsed when it was sent as JSON. */
  body: unknown;
  query: Record<string, string>;
  headers: Record<string, unknown>;
  config: InternalAxiosRequestConfig;
};

class FakeFailure {
  constructor(
    readonly status: number,
    readonly body: unknown,
  ) {}
}

type Reply = object | string | null | undefined;
type Handler = Reply | ((request: FakeRequest) => unknown);

const handlers = new Map<string, Handler>();
const requests: { route: string; request: FakeRequest }[] = [];
let isConnected = true;

export function apiError(status: number, code: string, fields?: Partial<ErrorResponse>) {
  return new FakeFailure(status, { code, message: `Failed with ${code}`, ...fields });
}

export function buildPage<Item>(...items: Item[]) {
  return { items, nextCursor: null };
}

/** A handler that never answers. */
export const stallRequest = () => new Promise<never>(() => {});

/** An in-memory API at the axios adapter level. A route is written as "GET /files/f1". */
export const fakeApi = {
  on(route: string, handler: Handler): void {
    handlers.set(route, handler);
  },
  has: (route: string) => handlers.has(route),
  getRequests(route: string): FakeRequest[] {
    return requests.filter((entry) => entry.route === route).map((entry) => entry.request);
  },
  getBodies(route: string): unknown[] {
    return fakeApi.getRequests(route).map(({ body }) => body);
  },
  disconnect(): void {
    isConnected = false;
  },
  reconnect(): void {
    isConnected = true;
  },
  reset(): void {
    handlers.clear();
    requests.length = 0;
    isConnected = true;
  },
};

function rejectOnAbort({ signal }: InternalAxiosRequestConfig): Promise<never> {
  return new Promise((_resolve, reject) =>
    signal?.addEventListener?.("abort", () => reject(new CanceledError())),
  );
}

export async function handleFakeRequest(
  config: InternalAxiosRequestConfig,
): Promise<AxiosResponse> {
  if (!isConnected) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);

  const url = new URL(config.url ?? "", config.baseURL || undefined);
  const route = `${config.method?.toUpperCase()} ${url.pathname}`;
  const request: FakeRequest = {
    body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
    query: Object.fromEntries(url.searchParams),
    headers: config.headers.toJSON(),
    config,
  };
  requests.push({ route, request });

  const handler = handlers.has(route) ? handlers.get(route) : apiError(501, "no_fake_handler");
  const reply = await Promise.race([
    typeof handler === "function" ? handler(request) : handler,
    rejectOnAbort(config),
  ]);

  const response = { statusText: "", headers: {}, config };
  if (!(reply instanceof FakeFailure)) return { ...response, status: 200, data: reply };
  const message = `${route} answered ${reply.status}`;
  throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, {
    ...response,
    status: reply.status,
    data: reply.body,
  });
}
