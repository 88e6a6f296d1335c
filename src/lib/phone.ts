import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { toAsciiDigits } from './typedAmount';

/** Returns the E.164 form of a mobile number, or null. A number with no country code is Indian. */
export function parsePhone(text: string): string | null {
  const number = parsePhoneNumberFromString(toAsciiDigits(text), 'IN');
  return number?.isValid() ? number.number : null;
}

/** Separates the digit groups with no-break spaces, so that a line never wraps inside the number. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational().replace(/ /g, '\u00A0') ?? phone;
}
