import { randomUUID } from 'node:crypto';
import type { Profile } from '@hunting/core/accounts';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import FormData from 'form-data';

export const STAFF_EMAIL = 'staff@demo.example';

export type Persona =
  'user' | 'pending' | 'rejected' | 'expired' | 'member' | 'staff';

export interface TestFile {
  bytes: Uint8Array;
  name?: string;
}

/** Real HTTP to a server. `send` gives any answer; the others give the body, or throw unless it is 2xx. */
export class Client {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  send(
    method: string,
    path: string,
    data?: unknown,
    config: AxiosRequestConfig = {},
  ): Promise<AxiosResponse> {
    const authorization = this.token ? `Bearer ${this.token}` : undefined;
    return axios.request({
      adapter: 'http',
      proxy: false,
      maxRedirects: 0,
      method,
      url: this.url + path,
      data,
      validateStatus: null,
      ...config,
      headers: { authorization, ...config.headers },
    });
  }

  async call(
    ...request: Parameters<Client['send']>
  ): Promise<AxiosResponse['data']> {
    const { status, data } = await this.send(...request);
    if (status >= 300) {
      throw new Error(
        `${request[0]} ${request[1]} gave ${status} ${JSON.stringify(data)}`,
      );
    }
    return data;
  }

  get = (path: string) => this.call('GET', path);
  post = (path: string, body: unknown = {}) => this.call('POST', path, body);
  put = (path: string, body: unknown = {}) => this.call('PUT', path, body);
  delete = (path: string) => this.call('DELETE', path);

  bytes = (path: string): Promise<Buffer> =>
    this.call('GET', path, undefined, { responseType: 'arraybuffer' });

  upload = (path: string, fields: Record<string, string>, file: TestFile) =>
    this.call('POST', path, multipart(fields, file));

  /** Follows `next` to the end. */
  async list(path: string): Promise<AxiosResponse['data'][]> {
    const items = [];
    let cursor: string | null = null;
    do {
      const page: { items: unknown[]; next: string | null } = await this.call(
        'GET',
        path,
        undefined,
        { params: { cursor } },
      );
      items.push(...page.items);
      cursor = page.next;
    } while (cursor);
    return items;
  }

  /** The stand-in's modes. `{}` clears them. */
  setMode = (mode: {
    latency_ms?: number;
    offline?: boolean;
    error_status?: number;
  }) => this.put('/stand-in/mode', mode);
}

export function multipart(
  fields: Record<string, string>,
  file: TestFile,
): FormData {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', Buffer.from(file.bytes), file.name ?? 'file');
  return form;
}

/** A staff record's fields and its file, as one save. */
export function withFile(record: object, file: TestFile): FormData {
  return multipart({ record: JSON.stringify(record) }, file);
}

export type Account = Client & { token: string; profile: Profile };

export function accountOf(
  url: string,
  session: { token: string; profile: Profile },
): Account {
  return Object.assign(new Client(url), session);
}

export function newEmail(): string {
  return `${randomUUID().slice(0, 13)}@test.example`;
}

/** Signs in on a demo or stand-in server, which shows the code. */
export async function signIn(
  url: string,
  email = newEmail(),
): Promise<Account> {
  const guest = new Client(url);
  const { demo_code: code } = await guest.post('/auth/code', { email });
  return accountOf(url, await guest.post('/auth/verify', { email, code }));
}

const staffByUrl = new Map<string, Promise<Account>>();

/** One staff sign-in for each server: a second code would cancel a first that is still in use. */
export function staffOf(url: string): Promise<Account> {
  if (!staffByUrl.has(url)) staffByUrl.set(url, signIn(url, STAFF_EMAIL));
  return staffByUrl.get(url)!;
}

/** Takes a signed-in account to a membership state, by the routes that people use. */
export async function become(
  persona: Exclude<Persona, 'staff'>,
  account: Account,
  staff: Client,
): Promise<Account> {
  if (persona === 'user') return account;
  const { id } = account.profile;
  await account.post('/verification', {
    full_name: 'Test Member',
    licence_number: `T-${String(parseInt(id.slice(0, 7), 16)).padStart(9, '0')}`,
    national_id: '00000000T',
  });
  if (persona === 'rejected') {
    await staff.post(`/staff/verifications/${id}/reject`, {
      reason: 'Licence not in the register',
    });
  } else if (persona !== 'pending') {
    const membership_expires = `${new Date().getFullYear() + 1}-12-31`;
    await staff.post(`/staff/verifications/${id}/approve`, {
      membership_expires,
    });
  }
  if (persona === 'expired') await staff.post(`/staff/members/${id}/end`);
  account.profile = await account.get('/me');
  return account;
}

/** A new account in that state on a demo or stand-in server. Staff is always the demo's. */
export async function createPersona(
  url: string,
  persona: Persona,
): Promise<Account> {
  if (persona === 'staff') return signIn(url, STAFF_EMAIL);
  return become(persona, await signIn(url), await staffOf(url));
}
