import type { FieldError } from 'react-hook-form';

import { formatNumber } from '@/domain/format/formatNumber';

import { getLanguage, i18n } from '.';
import { common } from './vi/common';
import { errors } from './vi/errors';

function isKeyOf<Resource extends object>(resource: Resource, key: unknown): key is keyof Resource {
  return typeof key === 'string' && Object.hasOwn(resource, key);
}

/** Returns the message for an error code, or for an error that has a `code` property. */
export function translateError(error: unknown): string {
  const code = error instanceof Object && 'code' in error ? error.code : error;
  return i18n.t(isKeyOf(errors, code) ? code : 'unknown', { ns: 'errors' });
}

/**
 * Translates a form error whose `message` is a code, naming the bound in `types.limit`, if any.
 * `messagesByCode` holds a field's own messages, which take precedence.
 */
export function translateFieldError(
  error: Pick<FieldError, 'message' | 'types'> | undefined,
  messagesByCode: Record<string, string> = {},
): string | undefined {
  if (!error) return undefined;
  const ownMessage = error.message && messagesByCode[error.message];
  if (ownMessage) return ownMessage;
  const limit = error.types?.limit;
  if (limit && isKeyOf(common.limit, error.message)) {
    return i18n.t(`limit.${error.message}`, { limit: formatNumber(Number(limit), getLanguage()) });
  }
  return translateError(error.message);
}
