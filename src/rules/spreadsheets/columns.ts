import { STATUS_LABELS } from '../../constants/labels';
import type { Goal } from '../../types/forecasts';
import type { Quote } from '../../types/quotes';
import { toMajorUnits } from '../money';
import { subtotalOf } from '../quotes/totals';
import type { Columns } from './csv';

export const QUOTE_SHEET: Columns<Quote> = {
  'Quote number': quote => quote.number,
  Status: quote => STATUS_LABELS[quote.status].label,
  Company: quote => quote.clientCompany,
  'Client name': quote => quote.clientName,
  'E-mail': quote => quote.clientEmail,
  Phone: quote => quote.clientPhone,
  Issued: quote => ({ day: quote.issuedOn }),
  'Valid until': quote => ({ day: quote.validUntil }),
  Currency: quote => quote.currency,
  Subtotal: quote => toMajorUnits(subtotalOf(quote.lines), quote.currency),
  'Discount %': quote => quote.discountPct,
  Discount: quote =>
    toMajorUnits(subtotalOf(quote.lines) - quote.totalCents, quote.currency),
  Total: quote => toMajorUnits(quote.totalCents, quote.currency),
  Lines: quote =>
    quote.lines
      .map(({ quantity, description }) => `${quantity} × ${description}`)
      .join('\n'),
  Notes: quote => quote.notes,
  Sample: quote => (quote.isSample ? 'Yes' : 'No'),
};

export const FORECAST_SHEET: Columns<Goal> = {
  Goal: goal => goal.title,
  Calculated: goal => ({ day: goal.calculatedOn }),
  'Total milestones': goal => goal.totalMilestones,
  'Completed milestones': goal => goal.completedMilestones,
  'Remaining work units': goal => goal.remainingUnits,
  'Average weekly velocity': goal => goal.weeklyVelocity,
  'Focus hours per week': goal => goal.focusHours,
  'Efficiency adjustment %': goal => goal.efficiencyPct,
  'Target date': goal => ({ day: goal.targetDate }),
  'Risk buffer days': goal => goal.bufferDays,
  'Completion %': goal => goal.completionPct,
  'Adjusted velocity': goal => goal.adjustedVelocity,
  'Weeks remaining': goal => goal.weeksRemaining,
  'Forecast date': goal => ({ day: goal.forecastDate }),
  'Required velocity': goal => goal.requiredVelocity ?? 'Not achievable',
  'Schedule variance (days)': goal => goal.varianceDays,
  'Check-ins': goal => goal.log.length,
};
