import type { Translation } from '../Translation';
import type { errors as source } from '../vi/errors';

export const errors: Translation<typeof source> = {
  offline: 'No connection. Check your network and try again.',
  timeout: 'That took too long. Try again.',
  invalid_response: 'The app could not read the reply. Try again or update the app.',
  unknown: 'Something went wrong. Try again in a few minutes.',
  required: 'Fill in this field.',
  invalid: 'This does not look right. Check it again.',
  too_long: 'This is too long. Shorten it.',
  too_short: 'This is too short. Add more.',
  out_of_range: 'This number is outside the allowed range. Check it again.',
  invalid_number: 'This is not a valid number. Check the digits, points and commas.',
  ambiguous_number: 'Does 1.000 mean 1 or 1000? Type it like 1, 1.5 or 1000.',
};
