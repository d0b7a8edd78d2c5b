import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import TextField, { type TextFieldProps } from './TextField';

const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  paragraphs: { multiline: true },
} as const;

export type FormFieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: Path<Values>;
};

export type FormTextProps<Values extends FieldValues> = FormFieldProps<Values> &
  Omit<TextFieldProps, 'value' | 'error' | 'onBlur'> & {
    kind?: keyof typeof KINDS;
    /** What the field shows once it is left. */
    tidy?: (typed: string) => string;
  };

export default function FormText<Values extends FieldValues>({
  control,
  name,
  kind = 'text',
  tidy,
  onChangeText,
  ...rest
}: FormTextProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });

  function leave(): void {
    const tidied = tidy?.(field.value) ?? field.value;
    if (tidied !== field.value) {
      field.onChange(tidied);
    }
    // Passing through an empty field is no mistake yet.
    if (tidied !== '') {
      field.onBlur();
    }
  }

  return (
    <TextField
      {...KINDS[kind]}
      {...rest}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onBlur={leave}
      onChangeText={typed => {
        field.onChange(typed);
        onChangeText?.(typed);
      }}
    />
  );
}
