import { writeFile } from '@dr.pogodin/react-native-fs';
import Clipboard from '@react-native-clipboard/clipboard';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking, Platform } from 'react-native';
import Share from 'react-native-share';
import { standInForLinking } from '../support/linkingStandIn';
import { fill, launch, openTab, tap } from '../support/phoneApp';
import { saveInquiry } from '../support/phoneInquiries';

jest.mock('../../src/assets/company.json', () => ({
  name: 'Müller & Co',
  timeline: [],
  leaders: [{ name: 'Émile van Dijk', role: 'Partner', bio: 'Coaches.' }],
  methodology: [],
  office: { addressText: '1 High St, London' },
  contact: { phone: '+44 (0)20 7946 0958', email: 'hi@example.com' },
}));

const NO_APP = 'No app available to open this';
const FIRM_TEXT =
  'Müller & Co\n1 High St, London\n+44 (0)20 7946 0958\nhi@example.com';

async function openCompany() {
  await launch();
  await openTab('Company');
}

async function openQuote(company = /Birch & Vale/) {
  await launch();
  await openTab('Quotes');
  await tap(company);
}

const copied = () => Clipboard.setString.mock.lastCall[0];
const shared = () => Share.open.mock.lastCall[0];

describe.each([
  ['ios', 'maps:?q='],
  ['android', 'geo:0,0?q='],
])('on %s', (system, mapQuery) => {
  // Switched only for the tap, since Jest loads iOS's own views.
  async function handOff(button, answer) {
    jest.clearAllMocks();
    const { urls } = standInForLinking(answer);
    const switched = jest.replaceProperty(Platform, 'OS', system);
    await tap(button);
    switched.restore();
    return urls;
  }

  async function expectWayOut({ link, copy, text }) {
    expect(screen.getByText(NO_APP)).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      `${NO_APP}. ${copy}${link.startsWith('mailto:') ? ' or Share' : ''}`,
    );
    await tap(copy);
    expect(copied()).toContain(text);
  }

  test.each([
    {
      place: 'Company',
      open: openCompany,
      button: 'Call',
      link: 'tel:+442079460958',
      copy: 'Copy number',
      text: '+44 (0)20 7946 0958',
    },
    {
      place: 'Company',
      open: openCompany,
      button: 'E-mail',
      link: 'mailto:hi@example.com',
      copy: 'Copy address',
      text: 'hi@example.com',
    },
    {
      place: 'Company',
      open: openCompany,
      button: 'Map',
      link: `${mapQuery}1%20High%20St%2C%20London`,
      copy: 'Copy address',
      text: '1 High St, London',
    },
    {
      place: 'a quote',
      open: openQuote,
      button: 'Call',
      link: 'tel:+12025550117',
      copy: 'Copy number',
      text: '+1 202 555 0117',
    },
    {
      place: 'a quote',
      open: openQuote,
      button: 'E-mail',
      link: 'mailto:dana@example.com?subject=Quote%20Q-2027-0001%20from%20M%C3%BCller%20%26%20Co',
      copy: 'Copy address',
      text: 'dana@example.com',
    },
    {
      place: 'a quote',
      open: openQuote,
      button: 'Follow up',
      link: 'mailto:dana@example.com?subject=Following%20up%20on%20quote%20Q-2027-0001&body=Hello%20Dana',
      copy: 'Copy message',
      text: 'is valid through 15 Mar 2027.',
    },
    {
      place: 'an inquiry',
      open: saveInquiry,
      button: 'Call',
      link: 'tel:2025550142;ext=12',
      copy: 'Copy number',
      text: '(202) 555-0142 ext. 12',
    },
    {
      place: 'an inquiry',
      open: saveInquiry,
      button: 'Reply',
      link: 'mailto:ann%2Bhr@example.com?subject=Re%3A%20R%26D%20coaching&body=Hello%20Ann',
      copy: 'Copy message',
      text: 'To: ann+hr@example.com\nSubject: Re: R&D coaching\n\nHello Ann Lee,',
    },
    {
      place: 'an inquiry',
      open: saveInquiry,
      button: 'Compose e-mail',
      link: 'mailto:hi@example.com?subject=Inquiry%3A%20R%26D%20coaching&body=Six%20managers.%0D%0AFrom%20May%3F',
      copy: 'Copy message',
      text: 'Six managers.\nFrom May?\n\nName: Ann Lee',
    },
  ])(
    '$button on $place: opened, with no handler, and rejected',
    async handoff => {
      const { open, button, link } = handoff;
      await open();

      const urls = await handOff(button, 'opens');
      // A message's whole wording is tested with the rules.
      const end = link.includes('&body=') ? link.length : undefined;
      expect(urls.map(url => url.slice(0, end))).toEqual([link]);
      expect(screen.queryByText(NO_APP)).toBeNull();
      expect(screen.queryAllByText(/^Opening your/)).toHaveLength(
        link.startsWith('mailto:') ? 1 : 0,
      );

      expect(await handOff(button, 'no handler')).toEqual([]);
      await expectWayOut(handoff);

      expect(await handOff(button, 'rejects')).toEqual(urls);
      if (system === 'ios' && link.startsWith('tel:')) {
        // The user cancelled the call prompt.
        expect(screen.queryByText(NO_APP)).toBeNull();
      } else {
        await expectWayOut(handoff);
      }
    },
  );
});

test('a check that rejects counts as no handler', async () => {
  await openCompany();
  Linking.canOpenURL.mockRejectedValue(new Error('The scheme is not listed'));
  await tap('Call');
  expect(screen.getByText(NO_APP)).toBeOnTheScreen();
});

test('a failed mail can be shared, and a failed share copied', async () => {
  await saveInquiry();
  standInForLinking('no handler');
  await tap('Compose e-mail');
  Share.open.mockRejectedValueOnce(new Error('No activity'));
  await tap('Share');
  expect(shared().message).toMatch(/^To: hi@example.com\n.*Six managers/s);
  await tap('Copy text');
  expect(copied()).toBe(shared().message);
});

test('a mail that seems to open can be copied from the toast, and from the screen later', async () => {
  await openQuote();
  standInForLinking('opens');
  await tap('Follow up');
  await tap('Copy message');
  await tap('Copy follow-up');
  const [[fromToast], [fromScreen]] = Clipboard.setString.mock.calls;
  expect(fromToast).toContain('quote Q-2027-0001 for Birch & Vale');
  expect(fromScreen).toBe(fromToast);
});

test('a message too long for a link is offered whole', async () => {
  const message = `${'Café & more. '.repeat(700)}The end.`;
  await saveInquiry({ Message: message });
  const { urls } = standInForLinking('opens');
  await tap('Compose e-mail');
  expect(screen.getByText('Too long for an e-mail link')).toBeOnTheScreen();
  await tap('Share');
  expect(shared().message).toContain(message);

  await tap('Compose e-mail');
  await tap('Copy message');
  expect(copied()).toContain(message);
  expect(urls).toEqual([]);
  await tap('Open e-mail');
  expect(urls).toEqual([
    'mailto:hi@example.com?subject=Inquiry%3A%20R%26D%20coaching',
  ]);
});

test('two numbers on a quote are not dialled, and a draft has no follow-up', async () => {
  await openQuote(/Harbourline/);
  expect(screen.queryByText('Follow up')).toBeNull();
  await tap('Edit');
  await fill({ Phone: '555-0142 / 555-0143' });
  await tap('Save');
  const { urls } = standInForLinking('opens');
  await tap('Call');
  expect(urls).toEqual([]);
  await tap('Copy number');
  expect(copied()).toBe('555-0142 / 555-0143');
});

describe("the firm's details", () => {
  async function shareAs(way) {
    await openCompany();
    await tap('Share contact details');
    await tap(way);
  }

  test('show only the sections that have content', async () => {
    await openCompany();
    expect(screen.getByText('ÉD')).toBeOnTheScreen();
    expect(screen.queryByText('Timeline')).toBeNull();
  });

  test('are shared as text', async () => {
    await shareAs('Share as text');
    expect(shared()).toMatchObject({ message: FIRM_TEXT, failOnCancel: false });
  });

  test('are shared as a vCard file in the cache', async () => {
    await shareAs('Share as vCard');
    expect(writeFile).toHaveBeenCalledWith(
      '/caches/exports/Müller-Co.vcf',
      expect.stringMatching(/^BEGIN:VCARD/),
      'utf8',
    );
    expect(shared()).toMatchObject({
      url: 'file:///caches/exports/M%C3%BCller-Co.vcf',
      type: 'text/x-vcard',
      failOnCancel: false,
    });
  });

  test('can be copied when the card cannot be written', async () => {
    writeFile.mockRejectedValueOnce(new Error('The disk is full'));
    await shareAs('Share as vCard');
    expect(screen.getByText('Could not share the file')).toBeOnTheScreen();
    await tap('Copy text');
    expect(copied()).toBe(FIRM_TEXT);
  });
});
