/** Builders that arrange data through the server's API, for jest and Playwright. */
import type { AxiosError } from 'axios';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';

import * as api from '@/api/generated';
import { createClient } from '@/api/generated/client';

import logins from '../../server/dev/logins.json';

export const TEST_PASSWORD = 'mật khẩu thử nghiệm';

export const SENDER_ADDRESS: api.Address = {
  contact_name: 'Đặng Mỹ Duyên',
  phone: '+84905550172',
  line: '12 Nguyễn Huệ',
  city: 'Đà Nẵng',
  country_code: 'VN',
};

export const RECEIVER_ADDRESS: api.Address = {
  contact_name: '佐藤 花',
  phone: '+819012345678',
  line: '1-2-3 Umeda',
  city: 'Osaka',
  postcode: '530-0001',
  country_code: 'JP',
};

/** Options that make a generated call as `session`, without the app's own client. */
export function callAs(session?: api.Session) {
  const headers = session && { Authorization: `Bearer ${session.token}` };
  const baseURL = process.env.TEST_API_BASE_URL;
  const client = createClient({ baseURL, headers, throwOnError: true });
  client.instance.interceptors.response.use(
    undefined,
    ({ config, message, response }: AxiosError) => {
      throw new Error(
        `${config?.method} ${config?.url}: ${message} ${JSON.stringify(response?.data)}`,
      );
    },
  );
  return { client };
}

export function createEmailAddress(): string {
  return `user-${randomUUID()}@example.com`;
}

/** A new account whose profile is not set up. */
export async function createAccountWithoutProfile(): Promise<api.Session> {
  const body = { email: createEmailAddress(), password: TEST_PASSWORD };
  return (await api.signUp({ ...callAs(), body })).data;
}

/** A new account with a complete profile and no other data. */
export async function createAccount(profile: Partial<api.ProfileInput> = {}): Promise<api.Session> {
  const session = await createAccountWithoutProfile();
  const { data: user } = await api.updateProfile({
    ...callAs(session),
    body: {
      full_name: SENDER_ADDRESS.contact_name,
      phone: SENDER_ADDRESS.phone,
      default_address: SENDER_ADDRESS,
      ...profile,
    },
  });
  return { ...session, user };
}

/** The test logins are shared by every test of a run: change data only on a new account. */
export async function signInAs(login: 'sender' | 'new' | 'staff'): Promise<api.Session> {
  const body = { email: logins[login], password: logins.password };
  return (await api.signIn({ ...callAs(), body })).data;
}

export async function createQuote(session: api.Session, input: Partial<api.QuoteInput> = {}) {
  const body = { destination_code: 'JP', weight_kg: 2, packages: 1, ...input };
  return (await api.createQuote({ ...callAs(session), body })).data;
}

export async function createOrder(session: api.Session, input: Partial<api.OrderInput> = {}) {
  const receiver = input.receiver ?? RECEIVER_ADDRESS;
  const quoteId =
    input.quote_id ?? (await createQuote(session, { destination_code: receiver.country_code })).id;
  const body: api.OrderInput = {
    id: randomUUID(),
    quote_id: quoteId,
    mode: 'air',
    sender: SENDER_ADDRESS,
    receiver,
    goods_description: 'Áo len',
    ...input,
  };
  return (await api.createOrder({ ...callAs(session), body })).data;
}

/** Sets an order's status, price or note as the staff login. */
export async function updateOrderAsStaff(orderId: string, body: api.OrderUpdate) {
  const staff = await signInAs('staff');
  return (await api.updateStaffOrder({ ...callAs(staff), path: { id: orderId }, body })).data;
}

const recordedMailSchema = z.object({ items: z.array(z.object({ code: z.string() })) });

/** The last code mailed to `email`. Mail is sent in the background, so poll until it is defined. */
export async function getMailedCode(email: string): Promise<string | undefined> {
  const { data } = await callAs().client.get({ url: '/dev/mail', query: { to: email } });
  return recordedMailSchema.parse(data).items.at(-1)?.code;
}
