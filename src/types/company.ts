export type CompanyContent = {
  name: string;
  timeline: { year: number; text: string }[];
  leaders: { name: string; role: string; bio: string }[];
  methodology: { step: string; text: string }[];
  office: { addressText: string };
  contact: { phone: string; email: string };
};
