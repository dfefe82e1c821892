import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

import { lineSchema } from '@/core/schemas/fields';

import type { PhoneCountry } from './countries';

interface MobileNumber {
  /** `+221770000001` */
  number: string;
  /** `+221 77 000 00 01` */
  formatted: string;
  country: CountryCode | undefined;
}

/** Null unless it can receive an SMS. A calling code that is typed wins over the country chosen. */
export function readMobileNumber(typed: string, chosen?: PhoneCountry): MobileNumber | null {
  const phone = parsePhoneNumberFromString(lineSchema.parse(typed), chosen);
  if (!phone?.isValid()) return null;
  return { number: phone.number, formatted: phone.formatInternational(), country: phone.country };
}
