import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';
import { invalidInput } from '../../errors/ApiError';
import type { Services } from '../../services';

export interface PhoneNumber {
  phone_e164: string;
  phone_display: string;
}

/** Such as 112, 062 or 116111: they work only at home, and have no E.164 form. */
const SHORT_NUMBER = /^\d{2,6}$/;

/** Reads a number as people write it, or says why it cannot be dialled. */
export function readPhoneNumber(
  typed: string,
  country: string,
): PhoneNumber | { problem: string } {
  // Numbers pasted from a phone's contacts carry invisible direction marks.
  const text = typed
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
  const digits = text.replace(/[ .()-]/g, '');
  if (SHORT_NUMBER.test(digits))
    return { phone_e164: digits, phone_display: digits };

  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  const number = parsePhoneNumberFromString(text.replace(/^[^\d+]+/, ''), {
    defaultCountry,
    extract: false,
  });
  if (!number?.isPossible()) {
    return {
      problem:
        'Enter one whole phone number. Start a foreign one with + and its country code',
    };
  }
  if (number.ext) return { problem: 'Put the extension in the notes' };
  const atHome =
    defaultCountry &&
    number.countryCallingCode === getCountryCallingCode(defaultCountry);
  return {
    phone_e164: number.number,
    phone_display: atHome
      ? number.formatNational()
      : number.formatInternational(),
  };
}

/** The columns of a number that was typed into `field`. */
export function phoneColumns(
  typed: string,
  { settings }: Services,
  field: string,
): PhoneNumber {
  const number = readPhoneNumber(typed, settings.FEDERATION_COUNTRY);
  if ('problem' in number) throw invalidInput(number.problem, field);
  return number;
}
