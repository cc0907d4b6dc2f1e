import { z } from 'zod';

import {
  setPassword,
  signIn,
  signUp,
  type Credentials,
  type PasswordInput,
  type Session,
} from '@/api/generated';
import { startSession } from '@/features/session/session';

import { recordCodeRequest } from './codeRequests';

/** The route parameter that says why a code is requested. */
export const codePurposeSchema = z.enum(['signIn', 'resetPassword']).catch('signIn');

export async function signInWithPassword(body: Credentials): Promise<void> {
  await startSession((await signIn({ body })).data);
}

export async function signUpWithPassword(body: Credentials): Promise<void> {
  const { data: session } = await signUp({ body });
  await startSession(session);
  // The server mails a verification code at sign-up.
  recordCodeRequest(session.user.email);
}

/** Sets the password before `session` starts, because the route guards then leave the screen. */
export async function startSessionWithPassword(
  { token }: Session,
  body: PasswordInput,
): Promise<void> {
  const { data: user } = await setPassword({ body, headers: { Authorization: `Bearer ${token}` } });
  await startSession({ token, user });
}
