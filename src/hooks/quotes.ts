import { skipToken } from '@tanstack/react-query';
import { useState } from 'react';
import {
  listClients,
  listQuotes,
  tallyQuotes,
  type QuoteTallies,
} from '../api/quoteLists';
import {
  changeQuoteStatus,
  deleteQuote,
  getQuote,
  saveQuote,
  type StatusChange,
} from '../api/quotes';
import { STATUS_LABELS } from '../constants/labels';
import { readClock } from '../device/clock';
import { deviceMarks } from '../device/locale';
import { daysAfter, formatDay } from '../rules/days';
import {
  contentOf,
  describeChange,
  hasOtherFigures,
  priceChangeOf,
} from '../rules/quotes/changes';
import {
  DEFAULT_VALIDITY_DAYS,
  needsNewDate,
  VALIDITY_SHORTCUTS,
} from '../rules/quotes/status';
import type {
  Client,
  Quote,
  QuoteFilter,
  QuoteInput,
  QuoteStatus,
  QuoteSummary,
} from '../types/quotes';
import type { Day } from '../types/time';
import { choose, confirm, openSheet } from './openSheet';
import { preload, usePagedList, useRead, type PagedList } from './reads';
import { useToday } from './today';
import { useWrite, type Write } from './writes';

function keyOf({ id }: { id?: string }): ['quotes', 'one', string | undefined] {
  return ['quotes', 'one', id];
}

export function useQuoteList(
  filter: QuoteFilter,
): PagedList<QuoteSummary, QuoteTallies> {
  const today = useToday();
  return usePagedList(
    ['quotes', 'list', filter, today],
    page => listQuotes(filter, today, page),
    {
      key: ['quotes', 'tallies', filter.search, today],
      read: () => tallyQuotes(filter.search, today),
    },
  );
}

export function useQuote(id: string | undefined): Quote | null | undefined {
  return useRead(
    keyOf({ id }),
    id === undefined ? skipToken : () => getQuote(id),
  );
}

export function preloadQuote(id: string): Promise<void> {
  return preload(keyOf({ id }), () => getQuote(id));
}

export function useClients(search: string): Client[] | undefined {
  return useRead(['quotes', 'clients', search], () => listClients(search), {
    keepPrevious: true,
  });
}

/** The date to store with `status`: the quote's own, or a new one if that has passed. Nothing if the user declines. */
async function validityFor(
  status: QuoteStatus,
  validUntil: Day,
  title: string,
): Promise<Day | undefined> {
  const { today } = readClock();
  if (!needsNewDate(status, validUntil, today)) {
    return validUntil;
  }
  return openSheet('pick-day', {
    title,
    message: `This quote was valid until ${formatDay(validUntil)}. Choose its new last day.`,
    label: 'Valid until',
    day: daysAfter(today, DEFAULT_VALIDITY_DAYS),
    earliest: today,
    shortcuts: VALIDITY_SHORTCUTS,
    confirmLabel: `Save as ${STATUS_LABELS[status].label.toLowerCase()}`,
  });
}

/** Returns a function that moves a quote to a status, asking for a new date if it needs one. */
export function useStatusChange(): (
  quote: Quote,
  status: QuoteStatus,
) => Promise<void> {
  const change = useWrite<StatusChange, Quote>({
    write: changeQuoteStatus,
    stale: ['quotes'],
    cacheAs: keyOf,
    done: ({ status }) =>
      `Marked as ${STATUS_LABELS[status].label.toLowerCase()}`,
  });
  return async (quote, status) => {
    const validUntil = await validityFor(
      status,
      quote.validUntil,
      quote.status === 'expired' ? 'Renew quote' : 'New date needed',
    );
    if (validUntil) {
      change.run({ id: quote.id, status, validUntil });
    }
  };
}

type Saving = { input: QuoteInput; reviseAsDraft?: boolean };

/** The client has seen a sent or approved price, so changing it is the user's call. */
async function confirmedSaving(
  stored: Quote | undefined,
  input: QuoteInput,
): Promise<Saving | undefined> {
  if (
    !stored ||
    !['sent', 'approved'].includes(stored.status) ||
    !hasOtherFigures(stored, input)
  ) {
    return { input };
  }
  const change = priceChangeOf(stored, input);
  const { label } = STATUS_LABELS[stored.status];
  const answer = await choose({
    title: `This quote is ${label.toLowerCase()}`,
    message: change
      ? `${describeChange(change, deviceMarks)}.`
      : 'Its figures changed, though its total did not.',
    options: [
      {
        value: 'revise',
        label: 'Revise as draft',
        hint: 'Send the client the new price.',
        icon: 'file-edit-outline',
      },
      {
        value: 'keep',
        label: `Keep as ${label.toLowerCase()}`,
        hint: 'The client already knows.',
        icon: 'check',
      },
    ],
  });
  if (answer !== 'revise') {
    return answer && { input };
  }
  const validUntil = await validityFor(
    'draft',
    input.validUntil,
    'New date needed',
  );
  return validUntil
    ? { input: { ...input, validUntil }, reviseAsDraft: true }
    : undefined;
}

const OVERWRITING = {
  icon: 'file-compare',
  title: 'Replace newer changes?',
  message:
    'This quote was changed in another tab after you opened this form. Saving replaces those changes with what is here.',
  confirmLabel: 'Replace',
} as const;

export function useSaveQuote(
  id: string,
  stored: Quote | undefined,
): Write<QuoteInput, Quote> {
  const [openedWith] = useState(() => stored && contentOf(stored));
  const save = useWrite<Saving, Quote>({
    write: ({ input, reviseAsDraft }, moment) =>
      saveQuote(id, input, moment, { reviseAsDraft }),
    stale: ['quotes', 'unfinishedQuotes'],
    cacheAs: keyOf,
    done: 'Quote saved',
  });
  return {
    isBusy: save.isBusy,
    run: async (input, onDone) => {
      const wasSavedElsewhere = stored && contentOf(stored) !== openedWith;
      if (wasSavedElsewhere && !(await confirm(OVERWRITING))) {
        return;
      }
      const saving = await confirmedSaving(stored, input);
      if (saving) {
        save.run(saving, onDone);
      }
    },
  };
}

export function useDeleteQuote(): Write<string, void> {
  return useWrite({
    write: deleteQuote,
    stale: ['quotes', 'unfinishedQuotes'],
    deletes: true,
    done: 'Quote deleted',
  });
}
