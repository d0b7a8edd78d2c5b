import content from '../assets/company.json';
import type { CompanyContent } from '../types/company';

export const COMPANY: CompanyContent = content;
