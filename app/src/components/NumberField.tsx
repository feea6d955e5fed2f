import { Field, type FieldProps } from './Field';

/** Holds text as it was typed; `useNumberInput` or `parseNumber` reads it. */
export function NumberField(props: FieldProps) {
  return (
    <Field
      inputMode="decimal"
      returnKeyType="done"
      autoComplete="off"
      autoCorrect={false}
      selectTextOnFocus
      {...props}
    />
  );
}
