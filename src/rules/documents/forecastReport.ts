import type { CompanyContent } from '../../types/company';
import type { Goal } from '../../types/forecasts';
import type { NumberMarks } from '../../types/locale';
import type { Day } from '../../types/time';
import { formatDay } from '../days';
import { slackOf, suggestionsOf } from '../forecasts/advice';
import { burnDownOf, changeSince, observedPaceOf } from '../forecasts/progress';
import {
  cautionsOf,
  figuresOf,
  isLate,
  toneOf,
  verdictOf,
} from '../forecasts/wording';
import { countOf } from '../text';
import { fileNameFrom } from './fileNames';
import { letterheadOf, type Block, type OutgoingDocument } from './model';

export type ForecastReportOptions = {
  company: CompanyContent;
  marks: NumberMarks;
  today: Day;
};

function progressOf(goal: Goal, marks: NumberMarks): Block {
  const previous = goal.log.at(-1);
  const lines = [
    `Worked out on ${formatDay(goal.calculatedOn)}, for a target of ${formatDay(goal.targetDate)}`,
    previous && changeSince(previous, goal, marks),
    observedPaceOf(goal, marks)
      .map(({ label, value }) => `${label}: ${value}`)
      .join(' · '),
  ];
  return { kind: 'paragraph', text: lines.filter(Boolean).join('\n') };
}

function outlookOf(goal: Goal, marks: NumberMarks): Block {
  if (!isLate(goal)) {
    return { kind: 'paragraph', caption: 'Slack', text: slackOf(goal, marks) };
  }
  const options = suggestionsOf(goal, marks).flatMap(
    ({ action, detail, change }) =>
      change ? `• ${action} (${detail.toLowerCase()})` : [],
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
    {
      kind: 'paragraph',
      text: [`${verdictOf(goal)}.`, ...cautionsOf(goal)].join(' '),
      tone: toneOf(goal),
    },
    progressOf(goal, marks),
    { kind: 'facts', facts: figuresOf(goal, marks) },
    { kind: 'chart', chart: burnDownOf(goal, marks) },
    outlookOf(goal, marks),
  ];
}

/** One section a goal, in the order given. */
export function forecastReport(
  goals: Goal[],
  { company, marks, today }: ForecastReportOptions,
): OutgoingDocument {
  const only = goals.length === 1 ? goals[0] : undefined;
  const count = countOf(goals.length, 'goal');
  const late = goals.filter(isLate).length;
  const summary: Block = {
    kind: 'paragraph',
    text: `${count}: ${late} late, ${goals.length - late} on time.`,
  };
  return {
    title: `Forecast report, ${formatDay(today)}`,
    fileName: fileNameFrom(`Forecast ${today} ${only?.title ?? count}`),
    letterhead: letterheadOf(company),
    blocks: [
      ...(only ? [] : [summary]),
      ...goals.flatMap(goal => sectionOf(goal, marks)),
    ],
  };
}
