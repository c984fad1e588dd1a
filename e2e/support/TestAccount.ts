import { randomBytes } from 'node:crypto';
import axios, { type AxiosInstance } from 'axios';
import type { Schemas } from '../../src/types/api';
import { API_URL } from './environment';

function createRandomHex(byteCount: number): string {
  return randomBytes(byteCount).toString('hex');
}

export function createCredentials(): Schemas['Credentials'] {
  return { email: `operator-${createRandomHex(4)}@example.com`, password: 'correct horse' };
}

/** The server limits attempts per network, so each test is forwarded from a different one. */
export function createForwardingHeaders(): Record<string, string> {
  return { 'X-Forwarded-For': `2001:db8:${createRandomHex(2)}:${createRandomHex(2)}::1` };
}

function toJpegFile(photo: Buffer): File {
  return new File([new Uint8Array(photo)], 'photo.jpg', { type: 'image/jpeg' });
}

/** An account on the real server, with the API calls that arrange and inspect its data. */
export class TestAccount {
  private constructor(
    readonly email: string,
    readonly password: string,
    readonly client: AxiosInstance,
  ) {}

  static async registerAccount(): Promise<TestAccount> {
    const { email, password } = createCredentials();
    const client = axios.create({
      baseURL: API_URL,
      headers: createForwardingHeaders(),
      proxy: false,
      env: { FormData },
    });
    const { data } = await client.post<Schemas['Session']>('/auth/register', {
      email,
      password,
    });
    client.defaults.headers.common.Authorization = `Bearer ${data.token}`;
    return new TestAccount(email, password, client);
  }

  async enrollPerson(name: string, photos: Buffer[] = []): Promise<Schemas['PersonDetail']> {
    const { data: person } = await this.client.post<Schemas['Person']>('/people', { name });
    for (const photo of photos) {
      await this.addFace(person.id, photo);
    }
    return this.getPerson(person.id);
  }

  async addFace(personId: string, photo: Buffer): Promise<void> {
    const fields = { image: toJpegFile(photo), consent: true, overrideWarnings: true };
    await this.client.postForm(`/people/${personId}/faces`, fields);
  }

  async getPerson(personId: string): Promise<Schemas['PersonDetail']> {
    return (await this.client.get(`/people/${personId}`)).data;
  }

  async verifyPhotos(firstPhoto: Buffer, secondPhoto: Buffer): Promise<Schemas['Operation']> {
    const fields = { firstImage: toJpegFile(firstPhoto), secondImage: toJpegFile(secondPhoto) };
    return (await this.client.postForm('/verify', fields)).data;
  }

  async runCheck(
    type: Exclude<Schemas['OperationType'], 'verify'>,
    photo: Buffer,
  ): Promise<Schemas['Operation']> {
    return (await this.client.postForm(`/${type}`, { image: toJpegFile(photo) })).data;
  }

  async listOperations(): Promise<Schemas['Operation'][]> {
    return (await this.client.get('/operations')).data.items;
  }
}
