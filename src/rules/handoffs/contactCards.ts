import type { CompanyContent } from '../../types/company';
import type { SharedFile, SharedText } from '../../types/handoffs';
import { fileNameFrom } from '../documents/fileNames';
import { cleanParagraphs } from '../text';
import { readPhone } from './phoneLinks';

type Firm = Pick<CompanyContent, 'name' | 'office' | 'contact'>;

const OCTETS_PER_LINE = 75;

export function contactText({ name, office, contact }: Firm): SharedText {
  return {
    subject: `${name}: contact details`,
    text: [name, office.addressText, contact.phone, contact.email].join('\n'),
  };
}

function escaped(text: string): string {
  return cleanParagraphs(text)
    .replace(/[\\,;]/g, '\\$&')
    .replace(/\n/g, '\\n');
}

/** Breaks only between characters, so that each line is valid UTF-8. */
function folded(line: string): string {
  let text = '';
  let octets = 0;
  for (const character of line) {
    const size = encodeURIComponent(character).replace(/%../g, '_').length;
    if (octets + size > OCTETS_PER_LINE) {
      text += '\r\n ';
      octets = 1;
    }
    text += character;
    octets += size;
  }
  return text;
}

/** Address books dial what is stored, and take a comma as a pause. */
function storedPhone(typed: string): string {
  const phone = readPhone(typed);
  return phone
    ? [phone.number, phone.extension].filter(Boolean).join(',')
    : escaped(typed);
}

/** vCard 3.0 (RFC 2426), the version that both systems' address books import. */
export function contactCard({ name, office, contact }: Firm): SharedFile {
  const lines = [
    'BEGIN:VCARD',
    'VERSION:3.0',
    'N:;;;;',
    `FN:${escaped(name)}`,
    `ORG:${escaped(name)}`,
    'X-ABShowAs:COMPANY',
    `TEL;TYPE=WORK,VOICE:${storedPhone(contact.phone)}`,
    `EMAIL;TYPE=INTERNET,WORK:${escaped(contact.email)}`,
    `ADR;TYPE=WORK:;;${escaped(office.addressText)};;;;`,
    'END:VCARD',
  ];
  return {
    name: `${fileNameFrom(name) || 'Contact'}.vcf`,
    // Android's address book has long answered to this name for the type.
    mimeType: 'text/x-vcard',
    content: lines.map(line => `${folded(line)}\r\n`).join(''),
  };
}
