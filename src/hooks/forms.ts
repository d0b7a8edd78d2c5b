import { yupResolver } from '@hookform/resolvers/yup';
import { useMemo, useState, type RefObject } from 'react';
import {
  set,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema, ValidationError } from 'yup';
import { readClock } from '../device/clock';
import { deviceMarks } from '../device/locale';
import type { FormContext } from '../rules/fieldSchemas';
import { showToast } from './toasts';

export type CheckedForm<Values extends FieldValues> = UseFormReturn<Values> & {
  /** Set this once the values are stored, and leaving no longer asks. */
  isSettled: RefObject<boolean>;
  /** Hands over the values if they pass, and otherwise shows their problems. */
  submit: (onValid: (values: Values) => void) => void;
};

export function formContextNow(): FormContext {
  return { marks: deviceMarks, today: readClock().today };
}

/** Checks only the field that changed, so that a keystroke costs the same in any size of form. */
function resolverFor<Values extends FieldValues>(
  schema: AnyObjectSchema,
): Resolver<Values> {
  const checkAll = yupResolver(schema, undefined, {
    mode: 'sync',
    raw: true,
  }) as Resolver<Values>;
  return (values, _, options) => {
    const context = formContextNow();
    const [name, ...others] = options.names ?? [];
    if (name === undefined || others.length > 0) {
      return checkAll(values, context, options);
    }
    try {
      // `from` hands the whole form to checks that compare fields.
      const withinForm = {
        context,
        strict: true,
        from: [{ schema, value: values }],
      };
      schema.validateSyncAt(name, values, withinForm);
      return { values, errors: {} };
    } catch (error) {
      const errors = {};
      set(errors, name, {
        type: 'invalid',
        message: (error as ValidationError).message,
      });
      return { values: {}, errors };
    }
  };
}

/** In the order of the values, which is the form's, and not in the resolver's. */
function firstProblem(
  errors: FieldValues | undefined,
  values: FieldValues,
): string | undefined {
  if (!errors) {
    return undefined;
  }
  const own: string | undefined = (errors.root ?? errors).message;
  if (typeof own === 'string') {
    return own;
  }
  const name = Object.keys(values).find(key => errors[key]);
  const problem = name && firstProblem(errors[name], values[name]);
  return Array.isArray(values) && values.length > 1
    ? `Line ${Number(name) + 1}: ${problem}`
    : problem;
}

export function useCheckedForm<Values extends FieldValues>(
  schema: AnyObjectSchema,
  firstValues: Values,
): CheckedForm<Values> {
  const resolver = useMemo(() => resolverFor<Values>(schema), [schema]);
  const [isSettled] = useState({ current: false });
  const form = useForm<Values>({
    resolver,
    mode: 'onTouched',
    defaultValues: firstValues as DefaultValues<Values>,
  });
  const submit: CheckedForm<Values>['submit'] = onValid => {
    const values = form.getValues();
    // `handleSubmit` renders every field twice, which only problems are worth.
    if (
      schema.isValidSync(values, { context: formContextNow(), strict: true })
    ) {
      onValid(values);
    } else {
      void form.handleSubmit(onValid, errors =>
        // The field may be scrolled out of sight, so a toast names it too.
        showToast({
          kind: 'failure',
          title: 'Check the form',
          description: firstProblem(errors, values),
        }),
      )();
    }
  };
  return Object.assign(form, { isSettled, submit });
}
