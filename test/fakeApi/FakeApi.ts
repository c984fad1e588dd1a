import { AxiosError } from 'axios';
import { buildAccount, createId, type Schemas } from '../factories';
import { HttpError, type ErrorDetails } from './errors';
import { FakeAccount } from './FakeAccount';
import { parseRequest, routeRequest } from './router';
import type { HttpRequest, HttpResponse, ModelResults, RecordedRequest, RouteName } from './types';

interface Fault {
  error?: HttpError;
  isTimeout?: boolean;
  /** The response is sent once this resolves. */
  released?: Promise<void>;
}

/** The API of openapi.yaml in memory. Each `…Next` call applies to one request, in order. */
export class FakeApi {
  readonly baseUrl = 'https://api.likeness.test';
  accounts: FakeAccount[] = [];
  isReachable = true;
  private readonly requests: RecordedRequest[] = [];
  private readonly faults: { [Name in RouteName]?: Fault[] } = {};
  private readonly delaysMs: { [Name in RouteName]?: number } = {};
  private readonly results = new Map<keyof ModelResults, unknown[]>();

  addAccount({
    password = 'correct horse',
    ...profile
  }: Partial<Schemas['Account'] & { password: string }> = {}): FakeAccount {
    const account = new FakeAccount(buildAccount(profile), password);
    this.accounts.push(account);
    return account;
  }

  createSession(account: FakeAccount): Schemas['Session'] {
    const token = createId('token');
    account.tokens.add(token);
    return { token, account: account.profile };
  }

  getRequests(routeName?: RouteName): RecordedRequest[] {
    return this.requests.filter(request => !routeName || request.routeName === routeName);
  }

  /** Successive requests get successive `results`, and the last one repeats. */
  setResults<Name extends keyof ModelResults>(routeName: Name, ...results: ModelResults[Name][]) {
    this.results.set(routeName, results);
  }

  takeResult<Name extends keyof ModelResults>(routeName: Name): ModelResults[Name] | undefined {
    const results = (this.results.get(routeName) ?? []) as ModelResults[Name][];
    return results.length > 1 ? results.shift() : results[0];
  }

  /** Delays every response of the route. A delay that reaches the request's timeout times out. */
  setDelay(routeName: RouteName, delayMs: number): void {
    this.delaysMs[routeName] = delayMs;
  }

  refuseNext(routeName: RouteName, errorCode: Schemas['ErrorCode'], details?: ErrorDetails): void {
    this.addFault(routeName, { error: new HttpError(errorCode, details) });
  }

  failNext(routeName: RouteName): void {
    this.refuseNext(routeName, 'INTERNAL_ERROR');
  }

  /** The request takes effect, but the client gets a timeout error in place of the response. */
  timeOutNext(routeName: RouteName): void {
    this.addFault(routeName, { isTimeout: true });
  }

  /** Withholds the response until the returned function is called. */
  deferNext(routeName: RouteName): () => void {
    let releaseResponse!: () => void;
    this.addFault(routeName, { released: new Promise(resolve => (releaseResponse = resolve)) });
    return releaseResponse;
  }

  /** The response's `body` is serialised at once, so a late response carries stale data. */
  async sendRequest(httpRequest: HttpRequest): Promise<HttpResponse & { body: string }> {
    if (!this.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    const request = parseRequest(httpRequest);
    this.requests.push(request);
    const fault = this.faults[request.routeName]?.shift();
    const { body = '', ...response } = routeRequest(this, request, fault?.error);
    const bodyText = typeof body === 'string' ? body : JSON.stringify(body);

    const delayMs = this.delaysMs[request.routeName] ?? 0;
    const timeoutMs = request.timeoutMs || Infinity;
    if (delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, Math.min(delayMs, timeoutMs)));
    }
    await fault?.released;
    if (fault?.isTimeout || delayMs >= timeoutMs) {
      throw new AxiosError(`timeout of ${timeoutMs}ms exceeded`, AxiosError.ECONNABORTED);
    }
    return { ...response, body: bodyText };
  }

  private addFault(routeName: RouteName, fault: Fault): void {
    (this.faults[routeName] ??= []).push(fault);
  }
}
