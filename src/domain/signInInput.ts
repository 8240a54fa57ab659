export const CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;

/** The server decides what an address is. This catches only a typing slip, without a request. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
/** Right-to-left keyboards and pasted text can carry invisible direction marks. */
const DIRECTION_MARK_PATTERN = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
/** Arabic-Indic, Persian and full-width digits. The low four bits of each code point are its value. */
const NON_ASCII_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;
const WHOLE_CODE_PATTERN = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

/** Returns null when `input` cannot be an address. */
export function parseEmail(input: string): string | null {
  const email = input.replace(DIRECTION_MARK_PATTERN, '').trim().toLowerCase().normalize('NFC');
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email) ? email : null;
}

/** Returns up to `CODE_LENGTH` ASCII digits from typed text, or from a pasted part of the mail. */
export function parseCode(input: string): string {
  const text = input.replace(NON_ASCII_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16));
  return WHOLE_CODE_PATTERN.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
