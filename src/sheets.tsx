import type { ComponentProps, ElementType, ReactElement } from 'react';
import {
  registerSheet,
  type SheetDefinition,
  type Sheets,
} from 'react-native-actions-sheet';
import ReportSheet from './components/Forecast/ReportSheet';
import FitTotalSheet from './components/Quotes/FitTotalSheet';
import ProgramPickerSheet from './components/Quotes/ProgramPickerSheet';
import SendQuoteSheet from './components/Quotes/SendQuoteSheet';
import RestoreSheet from './components/Settings/RestoreSheet';
import ChoiceSheet from './components/ui/ChoiceSheet';
import ConfirmSheet from './components/ui/ConfirmSheet';
import CurrencySheet from './components/ui/CurrencySheet';
import DaySheet from './components/ui/DaySheet';
import ErrorBoundary from './components/ui/ErrorBoundary';
import SheetProblem from './components/ui/SheetProblem';
import type { Program } from './types/programs';
import type { Day } from './types/time';

/** A sheet takes its component's `payload` prop, and closes with an answer. */
type Asks<Sheet extends ElementType, Answer = never> = SheetDefinition<{
  payload: ComponentProps<Sheet>['payload'];
  returnValue: Answer;
}>;

declare module 'react-native-actions-sheet' {
  interface Sheets {
    confirm: Asks<typeof ConfirmSheet, true>;
    choose: Asks<typeof ChoiceSheet, string>;
    'pick-day': Asks<typeof DaySheet, Day>;
    'pick-currency': Asks<typeof CurrencySheet, string>;
    'pick-program': Asks<typeof ProgramPickerSheet, Program>;
    'send-quote': Asks<typeof SendQuoteSheet, 'sent'>;
    restore: Asks<typeof RestoreSheet>;
    'share-report': Asks<typeof ReportSheet>;
    'fit-total': Asks<typeof FitTotalSheet, { discountPct: number }>;
  }
}

const SHEETS: Record<keyof Sheets, ElementType> = {
  confirm: ConfirmSheet,
  choose: ChoiceSheet,
  'pick-day': DaySheet,
  'pick-currency': CurrencySheet,
  'pick-program': ProgramPickerSheet,
  'send-quote': SendQuoteSheet,
  restore: RestoreSheet,
  'share-report': ReportSheet,
  'fit-total': FitTotalSheet,
};

function showProblem(): ReactElement {
  return <SheetProblem />;
}

// A sheet that fails must still close, or whoever opened it would get the next one's answer.
for (const [id, Content] of Object.entries(SHEETS)) {
  registerSheet(id, (props: object) => (
    <ErrorBoundary fallback={showProblem}>
      <Content {...props} />
    </ErrorBoundary>
  ));
}
