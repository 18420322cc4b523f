import { setTimeout as sleep } from 'node:timers/promises';

import createClient, { type Client } from 'openapi-fetch';

import type { components, paths } from '../../src/services/generated/api';
import type { Random } from './random';
import { waitUntil } from './wait';

export type Schemas = components['schemas'];
export type Api = Client<paths>;

const REQUEST_TIMEOUT_MS = 20_000;
const DUPLICATE_PERCENT = 15;
const REORDER_PERCENT = 8;
const ABANDON_PERCENT = 8;
const MAX_REORDER_DELAY_MS = 1500;
const MAX_ABANDON_DELAY_MS = 40;
const UUID_PATTERN = /[0-9a-f-]{36}/;

interface Message {
  method: string;
  path: string;
  headers: Headers;
  body?: ArrayBuffer;
}

/** Sends each request to a random instance, and duplicates, reorders and abandons some. */
export class UnreliableNetwork {
  /** The id and status in each successful response to a write, separated by a tab. */
  readonly acknowledgements = new Set<string>();
  readonly serverErrors: string[] = [];
  readonly counts = {
    requests: 0,
    duplicated: 0,
    reordered: 0,
    abandoned: 0,
    unavailable: 0,
  };
  private readonly duplicates = new Set<Promise<unknown>>();

  constructor(private readonly origins: string[]) {}

  createApi(random: Random, token?: string): Api {
    return createClient<paths>({
      baseUrl: this.origins[0],
      headers: { Authorization: token && `Bearer ${token}` },
      fetch: request => this.sendRequest(random, request),
    });
  }

  /** Returns the response of a `/dev` route, which the OpenAPI document omits. */
  postDevRoute(random: Random, path: string, body = {}): Promise<Response> {
    const options = { method: 'POST', body: JSON.stringify(body) };
    return this.sendRequest(
      random,
      new Request(this.origins[0] + path, options),
    );
  }

  async signIn(
    random: Random,
    name: string,
    role: 'customer' | 'operator',
  ): Promise<string> {
    const body = { email: `simulation-${name}@example.com`, role };
    const response = await this.postDevRoute(random, '/dev/sessions', body);
    return (await response.json()).token;
  }

  async waitForDuplicates(): Promise<void> {
    await Promise.all(this.duplicates);
  }

  private async sendRequest(
    random: Random,
    request: Request,
  ): Promise<Response> {
    const { method, headers, url } = request;
    const message = {
      method,
      headers,
      path: url.slice(this.origins[0]!.length),
      body: request.body ? await request.arrayBuffer() : undefined,
    };
    if (method !== 'GET') {
      await this.disturbWrite(random, message);
    }
    return waitUntil(`${method} ${message.path}`, () =>
      this.sendOnce(random, message),
    );
  }

  private async disturbWrite(random: Random, message: Message): Promise<void> {
    if (random.drawChance(ABANDON_PERCENT)) {
      this.counts.abandoned++;
      const timeoutMs = random.drawInteger(1, MAX_ABANDON_DELAY_MS);
      await this.sendOnce(random, message, timeoutMs);
    }
    if (random.drawChance(DUPLICATE_PERCENT)) {
      this.counts.duplicated++;
      this.sendDuplicate(random, message, 0);
    }
    if (random.drawChance(REORDER_PERCENT)) {
      this.counts.reordered++;
      const delayMs = random.drawInteger(1, MAX_REORDER_DELAY_MS);
      this.sendDuplicate(random, message, delayMs);
    }
  }

  private sendDuplicate(
    random: Random,
    message: Message,
    delayMs: number,
  ): void {
    const duplicate = sleep(delayMs)
      .then(() => this.sendOnce(random, message))
      .finally(() => this.duplicates.delete(duplicate));
    this.duplicates.add(duplicate);
  }

  /** Returns `undefined` for the failures after which a client retries. */
  private async sendOnce(
    random: Random,
    message: Message,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ): Promise<Response | undefined> {
    this.counts.requests++;
    const url = random.drawItem(this.origins) + message.path;
    const signal = AbortSignal.timeout(timeoutMs);
    const result = await fetch(url, { ...message, signal })
      .then(async response => ({ response, text: await response.text() }))
      .catch(() => undefined);
    if (!result || result.response.status === 503) {
      this.counts.unavailable++;
      return undefined;
    }
    this.recordResponse(message, result.response, result.text);
    return new Response(result.text || null, result.response);
  }

  private recordResponse(
    { method, path }: Message,
    response: Response,
    text: string,
  ): void {
    if (response.status >= 500) {
      const requestId = response.headers.get('x-request-id');
      this.serverErrors.push(`${method} ${path}, request ${requestId}`);
    }
    if (response.ok && method !== 'GET') {
      const { id = path.match(UUID_PATTERN)?.[0], status = '' } = JSON.parse(
        text || '{}',
      );
      if (id) {
        this.acknowledgements.add(`${id}\t${status}`);
      }
    }
  }
}

/** Ends one purchase, and counts as a violation. */
export class PurchaseError extends Error {}

/** Returns the body of a request that no race can refuse. */
export async function getData<Data>(
  request: Promise<{ data?: Data; error?: unknown }>,
): Promise<Data> {
  const { data, error } = await request;
  if (data === undefined) {
    throw new PurchaseError(`unexpected problem ${JSON.stringify(error)}`);
  }
  return data;
}

export function selectId(id: string): { params: { path: { id: string } } } {
  return { params: { path: { id } } };
}
