import { useCallback, useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { LIMITS } from '../constants/limits';
import { deviceMarks } from '../device/locale';
import {
  BLANK_LINE,
  isBlank,
  isPriced,
  typedLine,
  unitPriceRule,
} from '../rules/quotes/form';
import { lineForProgram } from '../rules/quotes/lines';
import { refigured } from '../rules/typedNumbers';
import type { TypedLine, TypedQuote } from '../types/quotes';
import type { CheckedForm } from './forms';
import { openSheet } from './openSheet';

type RemovedLine = { line: TypedLine; index: number };

export type LineEditing = {
  lines: (TypedLine & { id: string })[];
  currency: string;
  isFull: boolean;
  lastRemoved: RemovedLine | undefined;
  addBlank: () => void;
  addProgram: () => Promise<void>;
  move: (from: number, to: number) => void;
  remove: (index: number) => void;
  putBack: () => void;
  changeCurrency: (currency: string) => void;
};

/** A quote form's lines, and the currency that they share. */
export function useLineEditing(form: CheckedForm<TypedQuote>): LineEditing {
  const { control, getValues } = form;
  const { fields, append, insert, move, remove, update } = useFieldArray({
    control,
    name: 'lines',
  });
  const currency = useWatch({ control, name: 'currency' });
  const [removed, setRemoved] = useState<RemovedLine[]>([]);
  const lastRemoved = removed.at(-1);

  function changeCurrency(next: string): void {
    if (next === currency) {
      return;
    }
    form.setValue('currency', next, { shouldDirty: true });
    const priceOf = ({ unitPrice }: TypedLine): string =>
      refigured(
        unitPrice,
        unitPriceRule(currency),
        unitPriceRule(next),
        deviceMarks,
      );
    // A program's line cannot come back into another currency.
    setRemoved(all =>
      all.flatMap(({ line, index }) =>
        line.programId
          ? []
          : { index, line: { ...line, unitPrice: priceOf(line) } },
      ),
    );
    getValues('lines').forEach((line, index) => {
      if (isPriced(line)) {
        form.setValue(`lines.${index}.unitPrice`, priceOf(line), {
          shouldValidate: true,
        });
      }
    });
  }

  async function addProgram(): Promise<void> {
    const onlyIn = getValues('lines').some(isPriced) ? currency : undefined;
    const program = await openSheet('pick-program', { onlyIn });
    if (!program) {
      return;
    }
    changeCurrency(program.currency);
    const line = typedLine(
      lineForProgram(program),
      program.currency,
      deviceMarks,
    );
    const blankIndex = getValues('lines').findIndex(isBlank);
    if (blankIndex >= 0) {
      update(blankIndex, line);
      form.clearErrors(`lines.${blankIndex}`);
    } else {
      append(line, { shouldFocus: false });
    }
  }

  return {
    lines: fields,
    currency,
    isFull: fields.length >= LIMITS.quoteLines,
    lastRemoved,
    addBlank: () =>
      append(BLANK_LINE, { focusName: `lines.${fields.length}.description` }),
    addProgram,
    move,
    remove: useCallback(
      index => {
        const line = { ...getValues(`lines.${index}`) };
        setRemoved(all => (isBlank(line) ? all : [...all, { line, index }]));
        remove(index);
      },
      [getValues, remove],
    ),
    putBack: () => {
      if (lastRemoved) {
        const index = Math.min(lastRemoved.index, fields.length);
        insert(index, lastRemoved.line, {
          shouldFocus: false,
        });
        // Once its fields are back, so that they can show their problems.
        setTimeout(() =>
          form.trigger([`lines.${index}.quantity`, `lines.${index}.unitPrice`]),
        );
        setRemoved(all => all.slice(0, -1));
      }
    },
    changeCurrency,
  };
}
