import { object, type InferType } from 'yup';
import { LIMITS } from '../constants/limits';
import type { InquiryInput } from '../types/inquiries';
import { cleanEmail } from './emailAddresses';
import {
  checkedField,
  emailField,
  lineField,
  longField,
  textProblem,
} from './fieldSchemas';
import { readPhone } from './handoffs/phoneLinks';
import { cleanLine, cleanParagraphs } from './text';

const phoneField = checkedField((typed, _, { marks }) => {
  const phone = cleanLine(typed);
  return (
    textProblem(phone, 'Phone', 'optional', LIMITS.lineCharacters, marks) ??
    (phone === '' || readPhone(phone)
      ? undefined
      : 'Phone must be one number, like +1 202 555 0142 ext. 12.')
  );
});

export const inquirySchema = object({
  name: lineField('Name', 'required'),
  company: lineField('Company', 'required'),
  email: emailField('required'),
  phone: phoneField,
  topic: lineField('Topic', 'required'),
  message: longField('Message', 'required'),
});

export type TypedInquiry = InferType<typeof inquirySchema>;

export const BLANK_INQUIRY: TypedInquiry = {
  name: '',
  company: '',
  email: '',
  phone: '',
  topic: '',
  message: '',
};

export function inquiryInputOf(typed: TypedInquiry): InquiryInput {
  return {
    name: cleanLine(typed.name),
    company: cleanLine(typed.company),
    email: cleanEmail(typed.email),
    phone: cleanLine(typed.phone) || null,
    topic: cleanLine(typed.topic),
    message: cleanParagraphs(typed.message),
  };
}
