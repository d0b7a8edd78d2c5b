import type { CompanyContent } from '../../types/company';
import type { Mail } from '../../types/handoffs';
import type { InquiryInput } from '../../types/inquiries';
import type { NumberMarks } from '../../types/locale';
import type { Quote } from '../../types/quotes';
import { formatDay } from '../days';
import { formatMoney } from '../money';

type Firm = Pick<CompanyContent, 'name' | 'contact'>;

/** The whole name, since no rule finds the given name in every culture. */
function greeting(name: string): string {
  return name ? `Hello ${name},` : 'Hello,';
}

function signature({ name, contact }: Firm): string {
  return ['Kind regards,', name, contact.phone].join('\n');
}

export function blankMailTo(address: string): Mail {
  return { to: address, subject: '', body: '' };
}

export function mailAboutQuote(quote: Quote, firm: Firm): Mail {
  return {
    to: quote.clientEmail,
    subject: `Quote ${quote.number} from ${firm.name}`,
    body: '',
  };
}

export function quoteFollowUp(
  quote: Quote,
  firm: Firm,
  marks: NumberMarks,
): Mail {
  const total = formatMoney(quote.totalCents, quote.currency, marks);
  return {
    to: quote.clientEmail,
    subject: `Following up on quote ${quote.number}`,
    body: [
      greeting(quote.clientName),
      `I am following up on quote ${quote.number} for ${quote.clientCompany}. It comes to ${total} and is valid through ${formatDay(quote.validUntil)}.`,
      'Do you have any questions, or would you like to go ahead?',
      signature(firm),
    ].join('\n\n'),
  };
}

/** The inquiry itself, addressed to the firm. */
export function inquiryMail(inquiry: InquiryInput, firm: Firm): Mail {
  const sender = [
    `Name: ${inquiry.name}`,
    `Company: ${inquiry.company}`,
    `E-mail: ${inquiry.email}`,
    ...(inquiry.phone ? [`Phone: ${inquiry.phone}`] : []),
  ];
  return {
    to: firm.contact.email,
    subject: `Inquiry: ${inquiry.topic}`,
    body: `${inquiry.message}\n\n${sender.join('\n')}`,
  };
}

/** Quotes none of the message, which may be the coach's own notes. */
export function inquiryReply(inquiry: InquiryInput, firm: Firm): Mail {
  return {
    to: inquiry.email,
    subject: `Re: ${inquiry.topic.replace(/^(?:re ?: ?)+/i, '')}`,
    body: [
      greeting(inquiry.name),
      'Thank you for your inquiry.',
      signature(firm),
    ].join('\n\n'),
  };
}
