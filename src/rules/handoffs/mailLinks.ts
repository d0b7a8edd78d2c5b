import type { Mail } from '../../types/handoffs';
import { cleanEmail, isEmail } from '../emailAddresses';
import { cleanLine, cleanParagraphs } from '../text';

/** Some mail apps cut a longer link without a word. */
export const LONGEST_MAIL_LINK = 2000;

/** Anything but one plain address is left for the user to fill in. */
function recipientOf(to: string | null): string {
  const address = cleanEmail(to ?? '');
  return isEmail(address)
    ? address.split('@').map(encodeURIComponent).join('@')
    : '';
}

/** RFC 6068. Null when the message would not arrive whole. */
export function mailLink({ to, subject, body }: Mail): string | null {
  const fields = Object.entries({
    subject: cleanLine(subject),
    body: cleanParagraphs(body).replace(/\n/g, '\r\n'),
  })
    .filter(([, value]) => value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  const link = `mailto:${recipientOf(to)}${fields && `?${fields}`}`;
  return link.length > LONGEST_MAIL_LINK ? null : link;
}

/** All that is needed to write the same mail by hand. */
export function mailAsText({ to, subject, body }: Mail): string {
  const headers = [to && `To: ${to}`, subject && `Subject: ${subject}`];
  return [headers.filter(Boolean).join('\n'), body]
    .filter(Boolean)
    .join('\n\n');
}
