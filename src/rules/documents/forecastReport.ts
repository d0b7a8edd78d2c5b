import type { CompanyContent } from '../../types/company';
import type { Goal } from '../../types/forecasts';
import type { NumberMarks } from '../../types/locale';
import type { Day } from '../../types/time';
import { formatDay } from '../days';
import { slackOf, suggestionsOf } from '../forecasts/advice';
import { burnDownOf, changesOf, paceFactsOf } from '../forecasts/progress';
import {
  figuresOf,
  isLate,
  notesOf,
  toneOf,
  verdictOf,
} from '../forecasts/wording';
import { countOf } from '../text';
import { fileNameFrom } from './fileNames';
import {
  letterheadOf,
  type Block,
  type Fact,
  type OutgoingDocument,
} from './model';

export type ForecastReportOptions = {
  company: CompanyContent;
  marks: NumberMarks;
  today: Day;
};

function factsOf(goal: Goal, marks: NumberMarks): Fact[] {
  const previous = goal.log.at(-1);
  return [
    { label: 'Worked out on', value: formatDay(goal.calculatedOn) },
    { label: 'Target date', value: formatDay(goal.targetDate) },
    ...figuresOf(goal, marks),
    ...(previous
      ? [
          {
            label: `Since ${formatDay(previous.calculatedOn)}`,
            value: changesOf(previous, goal, marks).join(' · '),
          },
        ]
      : []),
    ...paceFactsOf(goal, marks),
  ];
}

function outlookOf(goal: Goal, marks: NumberMarks): Block {
  if (!isLate(goal)) {
    return { kind: 'paragraph', caption: 'Slack', text: slackOf(goal, marks) };
  }
  const options = suggestionsOf(goal, marks).flatMap(({ action, change }) =>
    change ? `• ${action}` : [],
  );
  return {
    kind: 'paragraph',
    caption:
      options.length > 1 ? 'To land on time, any one of' : 'To land on time',
    text: options.join('\n'),
  };
}

function sectionOf(goal: Goal, marks: NumberMarks): Block[] {
  return [
    { kind: 'heading', text: goal.title },
    { kind: 'paragraph', text: verdictOf(goal), tone: toneOf(goal) },
    { kind: 'facts', facts: factsOf(goal, marks) },
    { kind: 'chart', chart: burnDownOf(goal, marks) },
    outlookOf(goal, marks),
    { kind: 'paragraph', caption: 'Note', text: notesOf(goal).join(' ') },
  ];
}

/** One section a goal, in the order given. */
export function forecastReport(
  goals: Goal[],
  { company, marks, today }: ForecastReportOptions,
): OutgoingDocument {
  const only = goals.length === 1 ? goals[0] : undefined;
  const late = goals.filter(isLate).length;
  const summary = {
    label: countOf(goals.length, 'goal'),
    value: `${late} late, ${goals.length - late} on time`,
  };
  return {
    title: 'Goal forecast report',
    fileName: fileNameFrom(`Forecast ${today} ${only?.title ?? summary.label}`),
    letterhead: letterheadOf(company),
    blocks: [
      {
        kind: 'facts',
        facts: [
          { label: 'Report date', value: formatDay(today) },
          ...(only ? [] : [summary]),
        ],
      },
      ...goals.flatMap(goal => sectionOf(goal, marks)),
    ],
  };
}
