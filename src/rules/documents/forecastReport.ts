import type { Tone } from '../../theme';
import type { CompanyContent } from '../../types/company';
import type { Goal } from '../../types/forecasts';
import type { NumberMarks } from '../../types/locale';
import type { Day } from '../../types/time';
import { formatDay } from '../days';
import { slackOf, suggestionsOf } from '../forecasts/advice';
import {
  hasTargetPassed,
  isFinished,
  needsCheckIn,
} from '../forecasts/checkIns';
import {
  burnDownOf,
  changeSince,
  earlierForecastOf,
  observedPaceOf,
} from '../forecasts/progress';
import {
  cautionsOf,
  figuresOf,
  formatLanding,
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

function isOutOfDate(goal: Goal, today: Day): boolean {
  return needsCheckIn(goal, today) || hasTargetPassed(goal, today);
}

/** Finished work is not called late, nor are old figures passed off as today's. */
function headlineOf(
  goal: Goal,
  marks: NumberMarks,
  today: Day,
): { text: string; tone: Tone } {
  const workedOut = formatDay(goal.calculatedOn);
  if (isFinished(goal)) {
    return { text: `The work was finished by ${workedOut}.`, tone: 'good' };
  }
  if (!isOutOfDate(goal, today)) {
    return { text: `${verdictOf(goal, marks)}.`, tone: toneOf(goal) };
  }
  const passed = hasTargetPassed(goal, today)
    ? ', and the target has passed'
    : '';
  return {
    text: `Not updated since ${workedOut}${passed}. The forecast then was ${formatLanding(goal, marks)}.`,
    tone: isLate(goal) ? 'bad' : 'caution',
  };
}

function overviewOf(goals: Goal[], today: Day): Block {
  const standings = goals.map(goal => {
    if (isFinished(goal)) {
      return 'finished';
    }
    if (isLate(goal)) {
      return 'late';
    }
    return isOutOfDate(goal, today) ? 'not up to date' : 'on time';
  });
  const counts = ['late', 'on time', 'not up to date', 'finished'].flatMap(
    name => {
      const { length } = standings.filter(standing => standing === name);
      return length > 0 ? `${length} ${name}` : [];
    },
  );
  return {
    kind: 'paragraph',
    text: [
      `${countOf(goals.length, 'goal')}: ${counts.join(', ')}.`,
      ...goals.map(({ title }, index) => `• ${title}: ${standings[index]}`),
    ].join('\n'),
  };
}

function progressOf(goal: Goal, marks: NumberMarks): Block {
  const previous = earlierForecastOf(goal);
  const lines = [
    `Worked out on ${formatDay(goal.calculatedOn)}, for a target of ${formatDay(goal.targetDate)}`,
    previous && changeSince(previous, goal, marks),
    ...observedPaceOf(goal, marks).map(
      ({ label, value }) => `${label}: ${value}`,
    ),
    ...cautionsOf(goal),
  ];
  return { kind: 'paragraph', text: lines.filter(Boolean).join('\n') };
}

function outlookOf(goal: Goal, marks: NumberMarks): Block {
  const asOf = `as of ${formatDay(goal.calculatedOn)}`;
  if (!isLate(goal)) {
    return {
      kind: 'paragraph',
      caption: `Slack, ${asOf}`,
      text: slackOf(goal, marks),
    };
  }
  const options = suggestionsOf(goal, marks).flatMap(
    ({ action, detail, change }) =>
      change ? `• ${action} (${detail.toLowerCase()})` : [],
  );
  return {
    kind: 'paragraph',
    caption: `To land on time, ${asOf}${options.length > 1 ? ', any one of' : ''}`,
    text: options.join('\n'),
  };
}

function sectionOf(goal: Goal, marks: NumberMarks, today: Day): Block[] {
  const isAdviceOfUse = !isFinished(goal) && !isOutOfDate(goal, today);
  return [
    { kind: 'heading', text: goal.title },
    { kind: 'paragraph', ...headlineOf(goal, marks, today) },
    progressOf(goal, marks),
    { kind: 'facts', facts: figuresOf(goal, marks) },
    { kind: 'chart', chart: burnDownOf(goal, marks) },
    ...(isAdviceOfUse ? [outlookOf(goal, marks)] : []),
  ];
}

/** One section a goal, in the order given. */
export function forecastReport(
  goals: Goal[],
  { company, marks, today }: ForecastReportOptions,
): OutgoingDocument {
  const only = goals.length === 1 ? goals[0] : undefined;
  const count = countOf(goals.length, 'goal');
  return {
    title: `Forecast report, ${formatDay(today)}`,
    fileName: fileNameFrom(`Forecast ${today} ${only?.title ?? count}`),
    letterhead: letterheadOf(company),
    blocks: [
      ...(only ? [] : [overviewOf(goals, today)]),
      ...goals.flatMap(goal => sectionOf(goal, marks, today)),
    ],
  };
}
