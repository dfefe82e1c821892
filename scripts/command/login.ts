import { readMobileNumber } from '@/core/phone/mobile-number';
import { emailSchema } from '@/core/schemas/credentials';
import { lineSchema } from '@/core/schemas/fields';
import { Problem } from '@/scripts/runner/problem';

/** A number needs its calling code: the same digits can be someone else's in another country. */
export function readLogin(who: string): { email: string } | { phoneNumber: string } {
  const email = emailSchema.safeParse(who).data;
  if (email) return { email };
  const phone = readMobileNumber(lineSchema.parse(who).replace(/^\(?(\+|00)?/, '+'));
  if (phone) return { phoneNumber: phone.number };
  throw new Problem(
    `"${who}" is neither an e-mail address nor a mobile number with its country code, such as +221 77 000 00 01.`,
  );
}
