import {
  changeEmail,
  deleteAccount,
  setPassword,
  updateProfile,
  verifyCode,
  type CodeInput,
  type PasswordInput,
  type ProfileInput,
} from '@/api/generated';
import { endSession, updateSessionUser } from '@/features/session/session';

export async function saveProfile(body: ProfileInput): Promise<void> {
  await updateSessionUser((await updateProfile({ body })).data);
}

export async function savePassword(body: PasswordInput): Promise<void> {
  await updateSessionUser((await setPassword({ body })).data);
}

export async function verifyEmail(body: CodeInput): Promise<void> {
  await updateSessionUser((await verifyCode({ body })).data.user);
}

export async function saveEmail(body: CodeInput): Promise<void> {
  await updateSessionUser((await changeEmail({ body })).data);
}

export async function deleteAccountAndSession(): Promise<void> {
  await deleteAccount();
  await endSession();
}
