import { i18n } from '.';
import { errors } from './vi/errors';

function isTranslatedCode(code: unknown): code is keyof typeof errors {
  return typeof code === 'string' && Object.hasOwn(errors, code);
}

/** Returns the message for an error code, or for an error that has a `code` property. */
export function translateError(error: unknown): string {
  const code = error instanceof Object && 'code' in error ? error.code : error;
  return i18n.t(isTranslatedCode(code) ? code : 'unknown', { ns: 'errors' });
}
