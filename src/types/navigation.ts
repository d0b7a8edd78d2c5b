import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ForecastInput } from './forecasts';

/** Where a quote form's first values come from. With none, it starts empty. */
export type QuoteSource = {
  quoteId?: string;
  copyOfId?: string;
  programId?: string;
  inquiryId?: string;
  unfinishedId?: string;
};

export type Routes = {
  Momentum: undefined;
  Settings: undefined;

  ProgramList: undefined;
  ProgramDetail: { programId: string };
  ProgramEdit: { programId?: string };

  QuoteList: undefined;
  QuoteDetail: { quoteId: string };
  QuoteEdit: QuoteSource;

  ForecastHistory: undefined;
  Forecaster: undefined;
  ForecastDetail: { goalId: string };
  /** `change` is a suggestion to start from. */
  CheckIn: { goalId: string; change?: Partial<ForecastInput> };
  ReportGoals: undefined;

  Company: undefined;
  InquiryForm: undefined;
  Inquiries: undefined;
  InquiryDetail: { inquiryId: string };
};

export type TabName =
  'MomentumTab' | 'ProgramsTab' | 'QuotesTab' | 'ForecastTab' | 'CompanyTab';
export type Tabs = Record<TabName, NavigatorScreenParams<Routes> | undefined>;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes & Tabs,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes, Tabs {}
  }
}
