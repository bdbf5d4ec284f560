import { getCalendars, getLocales } from 'expo-localization';

/** Resolves phone numbers that are typed without a country code. */
export function getDeviceRegion(): string | undefined {
  const [{ regionCode, languageTag }] = getLocales();
  return regionCode ?? new Intl.Locale(languageTag).maximize().region;
}

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
