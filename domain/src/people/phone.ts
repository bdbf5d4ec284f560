import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

/** Returns E.164, or null if invalid. `region` resolves numbers typed without a country code. */
export function normalizePhone(input: string, region?: string | null): string | null {
  const defaultCountry = region && isSupportedCountry(region) ? region : undefined;
  const phoneNumber = parsePhoneNumberFromString(input, { defaultCountry });
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
