import fc from 'fast-check';
import { parse as parseMailto } from 'mailto-parser';
import {
  LONGEST_MAIL_LINK,
  mailAsText,
  mailLink,
} from '../../src/rules/handoffs/mailLinks';
import { mapLink } from '../../src/rules/handoffs/mapLinks';
import { phoneLink, readPhone } from '../../src/rules/handoffs/phoneLinks';
import { awkwardLine, awkwardParagraphs } from '../support/awkwardText';

describe('tel links', () => {
  test.each([
    ['+44 (0)20 7946 0958', 'tel:+442079460958'],
    ['+44(0) 20-7946-0958', 'tel:+442079460958'],
    ['(+44) (0)20 7946 0958', 'tel:+442079460958'],
    ['+44 (020) 7946 0958', 'tel:+442079460958'],
    ['0044 (0)20 7946 0958', 'tel:00442079460958'],
    ['(020) 7946 0958', 'tel:02079460958'],
    ['+39 (06) 5550 0142', 'tel:+390655500142'],
    ['+39 06 5550 0142', 'tel:+390655500142'],
    ['+44 020 7946 0958', 'tel:+442079460958'],
    ['+336 01 23 45 67', 'tel:+33601234567'],
    ['+38 (067) 555-01-42', 'tel:+380675550142'],
    ['+38 067 555 01 42', 'tel:+380675550142'],
    ['+2 (010) 5555 0142', 'tel:+201055550142'],
    ['+88 01755 550142', 'tel:+8801755550142'],
    ['011 44 20 7946 0958', 'tel:011442079460958'],
    ['+49 33203 5550142', 'tel:+49332035550142'],
    ['555-0142 cell', 'tel:5550142'],
    ['202.555.0142', 'tel:2025550142'],
    ['+1 (202) 555–0142', 'tel:+12025550142'],
    ['030 / 23125 000', 'tel:03023125000'],
    ['+49 (0)30/23125-000', 'tel:+493023125000'],
    ['+49 33203/55501', 'tel:+493320355501'],
    ['(202) 555-0142 ext. 12', 'tel:2025550142;ext=12'],
    ['202-555-0142x12', 'tel:2025550142;ext=12'],
    ['202-555-0142, Ext: 12', 'tel:2025550142;ext=12'],
    ['202 555 0142 (extension 12)', 'tel:2025550142;ext=12'],
    ['202 555 0142 #12', 'tel:2025550142;ext=12'],
    ['2025550142,,12#', 'tel:2025550142;ext=12'],
    ['tel:+1-202-555-0142;ext=12', 'tel:+12025550142;ext=12'],
    ['Mobile: +1 202 555 0142', 'tel:+12025550142'],
    ['Tel. (202) 555-0142 x12 (office)', 'tel:2025550142;ext=12'],
    ['202 555 0142 cell', 'tel:2025550142'],
    ['\u202A+1\u00A0202\u2011555\u20110142\u202C ', 'tel:+12025550142'],
    ['＋１ ２０２ ５５５ ０１４２', 'tel:+12025550142'],
    ['٢٠٢٥٥٥٠١٤٢', 'tel:2025550142'],
  ])('%s dials %s', (typed, link) => {
    expect(phoneLink(readPhone(typed))).toBe(link);
  });

  test.each([
    '',
    'ask at reception',
    '12',
    '1-800-FLOWERS',
    '1 800 FLOWERS',
    '1 800 Flowers',
    '1 (800) 555 cars',
    '202 555 0142 or 202 555 0143',
    '202 555 0142, 202 555 0143',
    '2025550142, 2025550143',
    '555-0142 / 555-0143',
    '555-0142 555-0143',
    '555 0142 555 0143',
    '5550142 5550143',
    '+1 555-0142 555-0143',
    '+1 202 555 0142/43',
    '202 555 0142 202 555 0143',
    '*21*2025550142#',
    '202+555+0142',
  ])('"%s" is refused, not misdialled', typed => {
    expect(readPhone(typed)).toBeNull();
  });

  test('separators never change the digits', () => {
    const groups = fc.array(fc.stringMatching(/^[1-9]\d{1,2}$/), {
      minLength: 2,
      maxLength: 5,
    });
    const separator = fc.constantFrom(' ', '.', '-', ' - ', '\u00A0', '');
    fc.assert(
      fc.property(groups, separator, (parts, between) => {
        expect(phoneLink(readPhone(`+${parts.join(between)} x7`))).toBe(
          `tel:+${parts.join('')};ext=7`,
        );
      }),
    );
  });

  test('a link holds nothing but a number and an extension', () => {
    const unit = fc.constantFrom(...'01234567890123456789+ ()-./,;#*x?&');
    fc.assert(
      fc.property(fc.string({ unit }), typed => {
        const phone = readPhone(typed);
        fc.pre(phone !== null);
        expect(phoneLink(phone)).toMatch(/^tel:\+?\d{3,}(;ext=\d+)?$/);
      }),
    );
  });
});

describe('mailto links', () => {
  function decoded(link) {
    const { addresses, attributeKey } = parseMailto(link, true);
    return {
      to: addresses.map(decodeURIComponent),
      ...Object.fromEntries(
        Object.entries(attributeKey).map(([name, value]) => [
          name,
          decodeURIComponent(value),
        ]),
      ),
    };
  }

  test('spaces are %20, a plus is %2B and line breaks are CRLF', () => {
    expect(
      mailLink({
        to: ' First.Last+tag@Sub.Example.co.uk ',
        subject: 'R&D: 10% + more?',
        body: 'Café #1\n"Yes" 🎉',
      }),
    ).toBe(
      'mailto:First.Last%2Btag@Sub.Example.co.uk?subject=R%26D%3A%2010%25%20%2B%20more%3F&body=Caf%C3%A9%20%231%0D%0A%22Yes%22%20%F0%9F%8E%89',
    );
  });

  test('an independent parser reads back the one recipient, subject and body', () => {
    const address = fc.oneof(
      fc.emailAddress().filter(({ length }) => length < 80),
      fc.constantFrom("o'neil&cc=x?y#z%41@example.com", 'zoë@bücher.example'),
    );
    fc.assert(
      fc.property(
        address,
        awkwardLine,
        awkwardParagraphs,
        (to, subject, body) => {
          const link = mailLink({ to, subject, body });
          expect(link).toMatch(/^mailto:[\w.~!*'()%@?=&-]+$/);
          expect(decoded(link)).toEqual({
            to: [to],
            subject,
            body: body.replaceAll('\n', '\r\n'),
          });
        },
      ),
    );
  });

  test('a line break in the subject cannot start a header', () => {
    const subject = 'Hello\r\nBcc: other@example.com';
    expect(
      decoded(mailLink({ to: 'a@example.com', subject, body: '' })),
    ).toEqual({
      to: ['a@example.com'],
      subject: 'Hello Bcc: other@example.com',
    });
  });

  test.each([null, 'a@example.com,b@example.com', 'a@example.com?cc=b@x.com'])(
    'the recipient %s is left blank',
    to => {
      expect(mailLink({ to, subject: 'Hi', body: '' })).toBe(
        'mailto:?subject=Hi',
      );
    },
  );

  test('half an emoji does not stop the mail', () => {
    expect(mailLink({ to: null, subject: '', body: '\uD83C' })).toBe(
      'mailto:?body=%EF%BF%BD',
    );
  });

  test('a message is carried whole up to the limit, and refused past it', () => {
    const body = 'a'.repeat(LONGEST_MAIL_LINK - 'mailto:?body='.length);
    expect(decoded(mailLink({ to: null, subject: '', body })).body).toBe(body);
    expect(mailLink({ to: null, subject: '', body: `${body}a` })).toBeNull();
  });

  test('as text, a mail keeps whichever headers it has', () => {
    expect(mailAsText({ to: 'a@example.com', subject: 'Hi', body: 'B' })).toBe(
      'To: a@example.com\nSubject: Hi\n\nB',
    );
    expect(mailAsText({ to: null, subject: '', body: 'B' })).toBe('B');
  });
});

describe('map links', () => {
  test('each system gets its own query, with the address on one line', () => {
    const address = '1 Rue d’Été (rear),\r\nA&B #2\nParis';
    const query =
      '1%20Rue%20d%E2%80%99%C3%89t%C3%A9%20%28rear%29%2C%20A%26B%20%232%2C%20Paris';
    expect(mapLink(address, 'maps')).toBe(`maps:?q=${query}`);
    expect(mapLink(address, 'geo')).toBe(`geo:0,0?q=${query}`);
  });

  test('any address is the whole query', () => {
    fc.assert(
      fc.property(
        awkwardLine,
        fc.constantFrom('maps', 'geo'),
        (text, scheme) => {
          expect([...new URL(mapLink(text, scheme)).searchParams]).toEqual([
            ['q', text],
          ]);
        },
      ),
    );
  });
});
