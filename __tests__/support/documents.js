import { COMPANY } from '../../src/constants/company';
import { quoteDocument } from '../../src/rules/documents/quoteDocument';
import { aQuoteInput, US_MARKS } from './records';

export const aQuoteDocument = (changes, options) =>
  quoteDocument(
    {
      ...aQuoteInput(),
      number: 'Q-2027-0003',
      issuedOn: '2027-03-01',
      ...changes,
    },
    {
      company: COMPANY,
      marks: US_MARKS,
      includeNotes: false,
      preparedBy: '',
      ...options,
    },
  );
