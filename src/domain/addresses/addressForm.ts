import { z } from 'zod';

import type { Address, ParsedAddress, Place } from '@/api/generated';
import { cleanText, foldAccents, removeWhitespace } from '@/domain/text';

/** Empty fields are `''` or null, because react-hook-form reads undefined as "use the default". */
export type AddressValues = z.input<typeof addressFieldsSchema>;

const optionalText = z.string().overwrite(cleanText);
const requiredText = optionalText.min(1);

const addressFieldsSchema = z.object({
  contact_name: requiredText,
  phone: requiredText,
  line: requiredText,
  line2: optionalText,
  city: requiredText,
  region: optionalText,
  postcode: optionalText,
  country_code: requiredText,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  place_id: z.string(),
});

export const addressFormSchema = addressFieldsSchema.transform(toAddress);

/** For a form that does not show the contact fields; their values pass through unchecked. */
export const locationFormSchema = addressFieldsSchema
  .extend({ contact_name: optionalText, phone: optionalText })
  .transform(toAddress);

export const savedAddressFormSchema = addressFieldsSchema
  .extend({ label: optionalText })
  .transform((values) => ({ ...toAddress(values), label: values.label }));

export const NO_COORDINATES = { lat: null, lng: null, place_id: '' } as const;

export function toAddressValues(address: Partial<Address> = {}): AddressValues {
  return {
    contact_name: address.contact_name ?? '',
    phone: address.phone ?? '',
    line: address.line ?? '',
    line2: address.line2 ?? '',
    city: address.city ?? '',
    region: address.region ?? '',
    postcode: address.postcode ?? '',
    country_code: address.country_code ?? '',
    lat: address.lat ?? null,
    lng: address.lng ?? null,
    place_id: address.place_id ?? '',
  };
}

/** Does not validate, so it also converts a half-typed form. */
export function toAddress(values: AddressValues): Address {
  return {
    contact_name: values.contact_name,
    phone: values.phone,
    line: values.line,
    line2: values.line2 || undefined,
    city: values.city,
    region: values.region || undefined,
    postcode: values.postcode || undefined,
    country_code: values.country_code,
    lat: values.lat ?? undefined,
    lng: values.lng ?? undefined,
    place_id: values.place_id || undefined,
  };
}

/** `values.city` holds the search text, which is a city or a postcode. */
function choosePostcode(values: AddressValues, place: Place): string {
  if (place.postcode && !place.postcode_is_prefix) return place.postcode;
  const searchKey = removeWhitespace(values.city).toUpperCase();
  if (place.postcode && searchKey.startsWith(place.postcode)) {
    return cleanText(values.city).toUpperCase();
  }
  const isOtherRegion = values.region && foldAccents(values.region) !== foldAccents(place.region);
  return isOtherRegion ? '' : values.postcode;
}

export function applyPlace(values: AddressValues, place: Place): AddressValues {
  const { id, city, region, country_code, lat, lng } = place;
  const postcode = choosePostcode(values, place);
  return { ...values, city, region, postcode, country_code, lat, lng, place_id: id };
}

/** A text that names a city replaces the whole location, so that two addresses never mix. */
export function applyParsedAddress(values: AddressValues, parsed: ParsedAddress): AddressValues {
  const { contact_name, phone, country_code } = values;
  const keptFields = parsed.city ? { contact_name, phone, country_code } : toAddress(values);
  const isOtherCountry = parsed.country_code && parsed.country_code !== country_code;
  const mergedValues = toAddressValues({ ...keptFields, ...parsed });
  return isOtherCountry && !parsed.city ? { ...mergedValues, ...NO_COORDINATES } : mergedValues;
}
