import libphonenumber, { type RegionCode } from 'google-libphonenumber';
import { invalidInput, type InputFault } from '../../errors/ApiError';
import type { Services } from '../../services';

export interface PhoneNumber {
  phone_e164: string;
  phone_display: string;
}

const { PhoneNumberFormat, PhoneNumberUtil, ShortNumberInfo } = libphonenumber;
const plans = PhoneNumberUtil.getInstance();
const shortPlans = ShortNumberInfo.getInstance();

/** Such as 112, 062 or 116111: they work only at home, and have no E.164 form. */
const SHORT_NUMBER = /^\d{2,6}$/;

const NOT_WHOLE = { problem: 'phone' } as const;

function parse(
  text: string,
  country: string,
): libphonenumber.PhoneNumber | null {
  try {
    return plans.parse(text, country);
  } catch {
    return null;
  }
}

/** Reads a number as people write it, or says why it cannot be dialled. */
export function readPhoneNumber(
  typed: string,
  country: string,
): PhoneNumber | { problem: InputFault } {
  // Numbers pasted from a phone's contacts carry invisible direction marks.
  const text = typed
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .replace(/^[^\d+]+/, '')
    .trim();
  const number = parse(text, country);
  if (!number) return NOT_WHOLE;
  if (number.hasExtension()) return { problem: 'extension' };
  // The library would drop letters, or dial them as digits.
  if (/\p{L}/u.test(text)) return NOT_WHOLE;

  const digits = text.replace(/[ .()-]/g, '');
  if (SHORT_NUMBER.test(digits)) {
    if (shortPlans.isValidShortNumberForRegion(number, country as RegionCode))
      return { phone_e164: digits, phone_display: digits };
    // In a small country a whole number is this short.
    if (!plans.isValidNumber(number)) return NOT_WHOLE;
  }
  if (
    plans.isPossibleNumberWithReason(number) !==
    PhoneNumberUtil.ValidationResult.IS_POSSIBLE
  )
    return NOT_WHOLE;
  const atHome =
    number.getCountryCode() === plans.getCountryCodeForRegion(country);
  return {
    phone_e164: plans.format(number, PhoneNumberFormat.E164),
    phone_display: plans.format(
      number,
      atHome ? PhoneNumberFormat.NATIONAL : PhoneNumberFormat.INTERNATIONAL,
    ),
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
