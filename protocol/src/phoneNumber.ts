import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js/min';

export const isRegionCode = (code: string): code is CountryCode => isSupportedCountry(code);

/**
 * E.164 from a number as people write it, or null. `isValid` would refuse ranges that are newer
 * than the library's data, so only the length is checked. An extension cannot take a text.
 */
export const toE164 = (typed: string, regionCode?: string | null): string | null => {
  const region = regionCode && isRegionCode(regionCode) ? regionCode : undefined;
  const visible = typed.normalize('NFKC').replace(/[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '');
  const number =
    parsePhoneNumberFromString(visible, region) ??
    parsePhoneNumberFromString(visible.replace(/^\s*00/, '+'));
  return number?.isPossible() && !number.ext ? number.number : null;
};

export const formatPhoneNumber = (e164: string): string =>
  parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;

/** More than one when countries share a calling code and the number's range is unknown. */
export const countriesOfNumber = (e164: string): string[] =>
  parsePhoneNumberFromString(e164)?.getPossibleCountries() ?? [];
