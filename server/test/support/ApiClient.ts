import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/http/types.js';

export const PASSWORD = 'correct horse battery';

type Headers = Record<string, string>;
type FormValue = string | boolean | Uint8Array | File;
export type FormFields = Record<string, FormValue | FormValue[]>;

export interface ApiResponse<Body> {
  status: number;
  headers: Response['headers'];
  /** Parsed JSON, or a Buffer for any other content type. */
  body: Body;
}

export function createForm(fields: FormFields): FormData {
  const form = new FormData();
  for (const [name, values] of Object.entries(fields)) {
    for (const value of [values].flat()) {
      const isImage = value instanceof Uint8Array;
      form.append(name, isImage ? new File([value], 'photo.jpg', { type: 'image/jpeg' }) : value);
    }
  }
  return form;
}

/** Returns the body of a 2xx response, and throws for any other status. */
export async function requireSuccess<Body>(request: Promise<ApiResponse<Body>>): Promise<Body> {
  const { status, body } = await request;
  if (status >= 300) throw new Error(`Request failed with ${status}: ${JSON.stringify(body)}`);
  return body;
}

export class ApiClient {
  constructor(
    readonly baseUrl: string,
    readonly headers: Headers = {},
  ) {}

  withHeaders(headers: Headers): ApiClient {
    return new ApiClient(this.baseUrl, { ...this.headers, ...headers });
  }

  withToken(token: string): ApiClient {
    return this.withHeaders({ Authorization: `Bearer ${token}` });
  }

  withIdempotencyKey(key: string = randomUUID()): ApiClient {
    return this.withHeaders({ 'Idempotency-Key': key });
  }

  async send<Body>(method: string, path: string, body?: object): Promise<ApiResponse<Body>> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: isJson ? { 'Content-Type': 'application/json', ...this.headers } : this.headers,
      body: isJson ? JSON.stringify(body) : body,
    });
    const responseBody = response.headers.get('Content-Type')?.includes('json')
      ? await response.json()
      : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: responseBody as Body };
  }

  get<Body>(path: string, query: Record<string, string> = {}) {
    return this.send<Body>('GET', `${path}?${new URLSearchParams(query)}`);
  }

  post<Body>(path: string, json?: object) {
    return this.send<Body>('POST', path, json);
  }

  patch<Body>(path: string, json: object) {
    return this.send<Body>('PATCH', path, json);
  }

  delete(path: string, json?: object) {
    return this.send('DELETE', path, json);
  }

  upload<Body = Schemas['Operation']>(path: string, fields: FormFields) {
    return this.send<Body>('POST', path, createForm(fields));
  }

  /** Returns the new account's session, with a client that sends its token. */
  async registerAccount(email = `${randomUUID()}@example.com`) {
    const session = await requireSuccess(
      this.post<Schemas['Session']>('/auth/register', { email, password: PASSWORD }),
    );
    return { ...session, email, client: this.withToken(session.token) };
  }

  /** Creates a person and enrols `images` despite any warning. */
  async enrollPerson(name: string, ...images: Uint8Array[]): Promise<Schemas['PersonDetail']> {
    const { id } = await requireSuccess(this.post<Schemas['Person']>('/people', { name }));
    for (const image of images) {
      await requireSuccess(this.addFace(id, image, { overrideWarnings: true }));
    }
    return requireSuccess(this.get(`/people/${id}`));
  }

  addFace(personId: string, image: FormValue, fields: FormFields = {}) {
    const form = { image, consent: true, ...fields };
    return this.upload<Schemas['FaceImage']>(`/people/${personId}/faces`, form);
  }
}
