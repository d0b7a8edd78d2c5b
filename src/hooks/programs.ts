import { skipToken } from '@tanstack/react-query';
import {
  countQuotesUsing,
  deleteProgram,
  getProgram,
  listPrograms,
  saveProgram,
} from '../api/programs';
import { getLastCurrency } from '../api/remembered';
import { newId } from '../device/ids';
import { deviceMarks } from '../device/locale';
import {
  emptyProgram,
  typedProgram,
  type TypedProgram,
} from '../rules/programForm';
import { countOf } from '../rules/text';
import type { Program, ProgramFilter, ProgramInput } from '../types/programs';
import { confirm } from './openSheet';
import { useFirstValues, usePagedList, useRead, type PagedList } from './reads';
import { showToast, type Toast } from './toasts';
import { useWrite, type Write } from './writes';

export function useProgramList(filter: ProgramFilter): PagedList<Program> {
  return usePagedList(['programs', 'list', filter], page =>
    listPrograms(filter, page),
  );
}

export function useProgram(id: string | undefined): Program | null | undefined {
  return useRead(
    ['programs', 'one', id],
    id === undefined ? skipToken : () => getProgram(id),
  );
}

export function useQuoteCountOf(programId: string): number | undefined {
  return useRead(['quotes', 'using', programId], () =>
    countQuotesUsing(programId),
  );
}

export type ProgramFormStart = {
  id: string;
  isNew: boolean;
  values: TypedProgram;
};

export function useProgramFormStart(
  id: string | undefined,
): ProgramFormStart | null | undefined {
  return useFirstValues(id, async () => {
    if (id === undefined) {
      return {
        id: newId(),
        isNew: true,
        values: emptyProgram(await getLastCurrency()),
      };
    }
    const program = await getProgram(id);
    return (
      program && {
        id,
        isNew: false,
        values: typedProgram(program, deviceMarks),
      }
    );
  });
}

export function useSaveProgram(id: string): Write<ProgramInput, Program> {
  return useWrite({
    write: (input, moment) => saveProgram(id, input, moment),
    stale: ['programs'],
    cacheAs: () => ['programs', 'one', id],
    done: 'Program saved',
  });
}

function refusalToDelete(quoteCount: number): Toast {
  return {
    kind: 'failure',
    title: 'This program cannot be deleted',
    description: `${countOf(quoteCount, 'quote refers', 'quotes refer')} to it. Delete ${quoteCount === 1 ? 'that quote' : 'those quotes'} or remove the program’s lines first.`,
  };
}

/** Returns a function that refuses at once if quotes refer to the program, and otherwise asks. */
export function useProgramDeletion(): (
  program: Program,
  onDeleted: () => void,
) => Promise<void> {
  const deletion = useWrite({
    write: deleteProgram,
    stale: ['programs'],
    deletes: true,
    done: outcome =>
      outcome.isDeleted
        ? 'Program deleted'
        : refusalToDelete(outcome.quoteCount),
  });
  return async ({ id, title }, onDeleted) => {
    const quoteCount = await countQuotesUsing(id);
    if (quoteCount > 0) {
      showToast(refusalToDelete(quoteCount));
    } else if (
      await confirm({
        title: 'Delete this program?',
        message: `“${title}” will leave the catalog. This cannot be undone.`,
      })
    ) {
      deletion.run(id, ({ isDeleted }) => isDeleted && onDeleted());
    }
  };
}
