import type { Instant } from './time';

export type InquiryInput = {
  name: string;
  company: string;
  email: string;
  phone: string | null;
  topic: string;
  message: string;
};

export type Inquiry = InquiryInput & {
  id: string;
  isFollowedUp: boolean;
  createdAt: Instant;
};

export type InquirySummary = Pick<
  Inquiry,
  'id' | 'name' | 'company' | 'topic' | 'isFollowedUp' | 'createdAt'
>;
