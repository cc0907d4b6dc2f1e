import { removeWhitespace } from './text';

export function buildTelUrl(phone: string): string {
  return `tel:${removeWhitespace(phone)}`;
}

/** Escapes `email` too, because a local part may contain `?` or `&`, which would add headers. */
export function buildMailtoUrl(email: string, subject: string): string {
  const recipient = email.split('@').map(encodeURIComponent).join('@');
  return `mailto:${recipient}?subject=${encodeURIComponent(subject)}`;
}
