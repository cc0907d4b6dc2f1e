import { useEffect, useState } from 'react';
import { z } from 'zod';

import { requestCode, requestEmailChangeCode } from '@/api/generated';
import { createUserStore } from '@/features/session/createUserStore';

const RESEND_DELAY_MS = 30_000;
/** Within this time the user is asked for the code that was already sent, not sent another. */
const RECENT_CODE_MS = 5 * 60_000;
const SECOND_MS = 1_000;

// Persisted, because the system may close the app while its user reads the mail.
const useLastCodeRequest = createUserStore(
  { email: '', sentAt: 0 },
  { name: 'code-request', schema: z.object({ email: z.string(), sentAt: z.number() }) },
);

export function recordCodeRequest(email: string): void {
  useLastCodeRequest.setState({ email, sentAt: Date.now() });
}

export function hasRecentCode(email: string): boolean {
  const lastRequest = useLastCodeRequest.getState();
  return lastRequest.email === email && Date.now() - lastRequest.sentAt < RECENT_CODE_MS;
}

/** Mails a code that signs in or verifies `email`, and returns the normalised address. */
export async function sendCode(email: string): Promise<string> {
  const { data: receipt } = await requestCode({ body: { email } });
  recordCodeRequest(receipt.email);
  return receipt.email;
}

/** Mails a code that moves the account to `email`, and returns the normalised address. */
export async function sendEmailChangeCode(email: string): Promise<string> {
  const { data: receipt } = await requestEmailChangeCode({ body: { email } });
  recordCodeRequest(receipt.email);
  return receipt.email;
}

/** The seconds until another code may be requested for `email`. Time in the background counts. */
export function useResendCountdown(email: string): number {
  const sentAt = useLastCodeRequest((request) => (request.email === email ? request.sentAt : 0));
  const [now, setNow] = useState(Date.now);
  const remainingMs = Math.max(0, RESEND_DELAY_MS - Math.max(0, now - sentAt));
  const isCounting = remainingMs > 0;

  useEffect(() => {
    if (!isCounting) return;
    const interval = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(interval);
  }, [isCounting]);

  return Math.ceil(remainingMs / SECOND_MS);
}
