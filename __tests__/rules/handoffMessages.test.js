import fc from 'fast-check';
import ICAL from 'ical.js';
import {
  contactCard,
  contactText,
} from '../../src/rules/handoffs/contactCards';
import {
  inquiryMail,
  inquiryReply,
  quoteFollowUp,
} from '../../src/rules/handoffs/messages';
import { awkwardLine, awkwardParagraphs } from '../support/awkwardText';
import { anInquiryInput, aQuoteInput, US_MARKS } from '../support/records';

const FIRM = {
  name: 'Müller & Co',
  office: { addressText: '1 High Street, London' },
  contact: { phone: '+44 (0)20 7946 0958 ext. 4', email: 'hi@example.com' },
};

describe('contact details', () => {
  const read = ({ content }) => new ICAL.Component(ICAL.parse(content));

  test('as text, they read as the firm wrote them', () => {
    expect(contactText(FIRM).text).toBe(
      'Müller & Co\n1 High Street, London\n+44 (0)20 7946 0958 ext. 4\nhi@example.com',
    );
  });

  test('the card is named for the firm, and holds a number that dials', () => {
    const file = contactCard(FIRM);
    expect(file.name).toBe('Müller-Co.vcf');
    expect(read(file).getFirstPropertyValue('fn')).toBe('Müller & Co');
    expect(read(file).getFirstPropertyValue('version')).toBe('3.0');
    expect(read(file).getFirstPropertyValue('tel')).toBe('+442079460958,4');
    expect(read(file).getFirstPropertyValue('email')).toBe('hi@example.com');
    expect(contactCard({ ...FIRM, name: '株式会社' }).name).toBe('Contact.vcf');
  });

  test('an independent parser reads back any name and address', () => {
    fc.assert(
      fc.property(awkwardLine, awkwardParagraphs, (name, addressText) => {
        // This parser takes the separator after a closing backslash as escaped.
        fc.pre(!addressText.endsWith('\\'));
        const file = contactCard({ ...FIRM, name, office: { addressText } });
        const card = read(file);
        expect(card.getFirstPropertyValue('org')).toBe(name);
        expect(card.getFirstPropertyValue('adr')[2]).toBe(addressText);
        for (const line of file.content.split('\r\n')) {
          expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
          expect(line.isWellFormed()).toBe(true);
        }
      }),
    );
  });
});

describe('prefilled mail', () => {
  const quote = { ...aQuoteInput(), number: 'Q-2027-0003', totalCents: 360000 };

  test('a follow-up names the number, the total and the last valid day', () => {
    const mail = quoteFollowUp(quote, FIRM, US_MARKS);
    expect(mail.to).toBe('ann@example.com');
    expect(mail.subject).toBe('Following up on quote Q-2027-0003');
    expect(mail.body).toContain(
      'Hello Ann Lee,\n\nI am following up on quote Q-2027-0003 for Acme. It comes to $3,600.00 and is valid through 31 Mar 2027.',
    );
  });

  test('a client without a name is still greeted', () => {
    const { body } = quoteFollowUp(
      { ...quote, clientName: '' },
      FIRM,
      US_MARKS,
    );
    expect(body).toMatch(/^Hello,\n/);
  });

  test('an inquiry goes to the firm with every field that was filled in', () => {
    expect(inquiryMail(anInquiryInput(), FIRM)).toEqual({
      to: 'hi@example.com',
      subject: 'Inquiry: Team coaching',
      body: 'We have six new managers.\nCan you start in May?\n\nName: Ann Lee\nCompany: Acme\nE-mail: ann@example.com\nPhone: (202) 555-0142 ext. 12',
    });
    expect(
      inquiryMail(anInquiryInput({ phone: null }), FIRM).body,
    ).not.toContain('Phone');
  });

  test.each([
    ['Re: Pricing', 'Re: Pricing'],
    ['RE:re: Pricing', 'Re: Pricing'],
    ['Retreat: May', 'Re: Retreat: May'],
  ])('a reply to "%s" is headed "%s"', (topic, subject) => {
    expect(inquiryReply(anInquiryInput({ topic }), FIRM).subject).toBe(subject);
  });

  test('a reply goes to the inquirer, without the stored message', () => {
    const mail = inquiryReply(anInquiryInput(), FIRM);
    expect(mail.to).toBe('ann@example.com');
    expect(mail.subject).toBe('Re: Team coaching');
    expect(mail.body).not.toContain('six new managers');
  });
});
