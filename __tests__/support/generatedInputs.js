import catalog from '../../src/assets/samplePrograms.json';
import { daysAfter } from '../../src/rules/days';
import { lineForProgram } from '../../src/rules/quotes/lines';

// What people might type into each form, chosen by a `randomSource`.

const list = text => text.split(/,\s+/);

const FIRST_NAMES = list(`Ann, Marcus, Zoë, José, Priya, Wei, Łukasz, Fatima,
  Søren, Amara, Dmitri, Chloé, Tomás, Hana, Oliver, Ngozi, Élise, Kenji, Sara`);
const LAST_NAMES = list(`Lee, Müller, O’Brien, García, Okafor, Nakamura, Novák,
  Whitfield, Haddad, Lindqvist, Patel, Иванова, Nguyễn, Rossi, van der Berg`);
const BRANDS = list(`Birch, Harbour, North, Café, Summit, Atlas, Łódź, Copper,
  Meridian, Überblick, Juniper, Lumen, 東京, Granite, Orchard, Falcon, Tidal`);
const BRAND_ENDS = list(`field, line, stone, works, point, gate, wood, bridge,
  view, crest, way, haven, mark, ridge`);
const TRADES = list(`Logistics, Health, & Partners, Capital, GmbH, Foods, Labs,
  Energy, Retail, "Digital", Studios, Insurance, Engineering`);
const SERVICES = list(`Kick-off workshop, Stakeholder interviews, Travel,
  Team offsite (two days), 360° feedback report, Follow-up session, Workbooks`);
const GOALS = list(`Launch the client portal, Hire the regional team,
  Roll out quarterly planning, Halve onboarding time, Certify every manager`);
const TOPICS = list(`Executive coaching, Team offsite, Pricing, Renewal`);
const SENTENCES = [
  'Prefers to start after the spring board meeting.',
  'Budget is approved up to 15%, says finance; ask again in Q3.',
  'Wants a "light touch" for the first month 🙂',
  'Two sites: one remote, one in Zürich.',
  'Slides are in \\\\share\\coaching\\{draft} [v2].',
];
const CURRENCIES = list('USD, USD, USD, USD, USD, EUR, EUR, GBP, JPY, BHD');
const DISCOUNTS = [0, 0, 0, 5, 7.5, 10, 15, 11.111111111111, 100];

export const several = (count, make) =>
  Array.from({ length: count }, (_, index) => make(index));

const paragraphs = (random, most) =>
  several(random.between(1, most), () => random.pick(SENTENCES)).join('\n');

const companyName = ({ pick }) =>
  `${pick(BRANDS)}${pick(BRAND_ENDS)} ${pick(TRADES)}`;

export function clientInput(random) {
  const { between, chance, pick } = random;
  return {
    clientName: `${pick(FIRST_NAMES)} ${pick(LAST_NAMES)}`,
    clientCompany: companyName(random),
    clientEmail: chance(0.9) ? `contact${between(1, 99999)}@example.com` : null,
    clientPhone: chance(0.6) ? `+1 202 555 01${between(10, 99)}` : null,
  };
}

export function programInput({ between, pick }) {
  const program = pick(catalog);
  const priceMinCents = between(5, 200) * 10_000;
  return {
    ...program,
    title: `${program.title}: ${pick(BRANDS)} ${between(1, 99)}`,
    currency: pick(CURRENCIES),
    priceMinCents,
    priceMaxCents: priceMinCents + between(0, 100) * 10_000,
  };
}

export function quoteInput(random, today, programs, client) {
  const { between, chance, pick } = random;
  const currency = pick(CURRENCIES);
  const line = () => {
    const program = pick(programs);
    return program?.currency === currency
      ? { ...lineForProgram(program), quantity: between(1, 3) }
      : {
          programId: null,
          programTerms: null,
          description: pick(SERVICES),
          quantity: between(1, 12),
          unitPriceCents: between(0, 500_000),
        };
  };
  return {
    ...(client ?? clientInput(random)),
    currency,
    lines: several(between(1, 9), line),
    discountPct: pick(DISCOUNTS),
    validUntil: daysAfter(today, between(0, 60)),
    notes: chance(0.4) ? paragraphs(random, 4) : '',
  };
}

export function goalInput(random, today) {
  const { between, pick } = random;
  const totalMilestones = between(1, 24);
  return {
    title: `${pick(GOALS)} at ${companyName(random)}`,
    totalMilestones,
    completedMilestones: between(0, totalMilestones),
    remainingUnits: between(0, 800) / 4,
    weeklyVelocity: between(300, 2500) / 100,
    focusHours: between(0, 40),
    efficiencyPct: between(-10, 10) * 2.5,
    targetDate: daysAfter(today, between(0, 200)),
    bufferDays: between(0, 14),
  };
}

export function inquiryInput(random) {
  const client = clientInput(random);
  return {
    name: client.clientName,
    company: client.clientCompany,
    email: client.clientEmail ?? 'hello@example.org',
    phone: client.clientPhone,
    topic: random.pick(TOPICS),
    message: paragraphs(random, 6),
  };
}

/** A quote form left half typed, so with figures that cannot be saved. */
export function unfinishedForm(random, today) {
  const { clientName, clientCompany } = clientInput(random);
  const line = {
    programId: null,
    programTerms: null,
    description: random.pick(SERVICES),
    quantity: '',
    unitPrice: '1,2',
  };
  return {
    marks: { decimal: '.', grouping: ',' },
    values: {
      clientName,
      clientCompany: `${clientCompany} `,
      clientEmail: 'half@',
      clientPhone: '',
      currency: 'USD',
      discountPct: '',
      validUntil: today,
      notes: '',
      lines: [line],
    },
  };
}
