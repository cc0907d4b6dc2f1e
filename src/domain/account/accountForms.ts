import { z } from 'zod';

import type { ProfileInput, User } from '@/api/generated';
import {
  type AddressValues,
  locationFormSchema,
  toAddressValues,
} from '@/domain/addresses/addressForm';
import { ORIGIN_COUNTRY_CODE } from '@/domain/country';
import { formatPhone } from '@/domain/format/formatPhone';
import { cleanText, removeWhitespace } from '@/domain/text';

export const CODE_LENGTH = 6;

export const emailFormSchema = z.object({ email: z.string().overwrite(removeWhitespace).min(1) });

/** A password is sent as typed, with its spaces. */
export const credentialsFormSchema = emailFormSchema.extend({ password: z.string().min(1) });

export const passwordFormSchema = z.object({
  current_password: z.string(),
  password: z.string().min(1),
});

export const codeFormSchema = z.object({ code: z.string().length(CODE_LENGTH, 'invalid_code') });

/**
 * Returns the code after an edit that changed the input from `previousCode` to `text`. Digits that
 * overflow `previousCode` start a new code, so a paste replaces a partial or refused one.
 */
export function parseCodeInput(previousCode: string, text: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const isOverflow = digits.length > CODE_LENGTH && digits.startsWith(previousCode);
  return digits.slice(isOverflow ? previousCode.length : 0).slice(0, CODE_LENGTH);
}

const detailsSchema = z.object({
  full_name: z.string().overwrite(cleanText).min(1),
  phone: z.string().overwrite(cleanText).min(1),
  company: z.string().overwrite(cleanText),
});

/** The default address takes its contact from the profile. */
export const profileFormSchema = z
  .discriminatedUnion('hasAddress', [
    detailsSchema.extend({ hasAddress: z.literal(true), default_address: locationFormSchema }),
    detailsSchema.extend({
      hasAddress: z.literal(false),
      default_address: z.custom<AddressValues>(),
    }),
  ])
  .transform((values): ProfileInput => {
    const { full_name, phone, company } = values;
    const default_address = values.hasAddress
      ? { ...values.default_address, contact_name: full_name, phone }
      : undefined;
    return { full_name, phone, company: company || undefined, default_address };
  });

export type ProfileValues = z.input<typeof profileFormSchema>;

export function toProfileValues(user: User): ProfileValues {
  return {
    full_name: user.full_name,
    phone: formatPhone(user.phone),
    company: user.company ?? '',
    hasAddress: user.default_address !== undefined,
    default_address: toAddressValues(user.default_address ?? { country_code: ORIGIN_COUNTRY_CODE }),
  };
}
