import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from './Field';

/** Holds text as it was typed; `useNumberInput` or `parseNumber` reads it. */
export function NumberField(props: FieldProps) {
  const { t } = useTranslation();
  return (
    <Field
      inputMode="decimal"
      returnKeyType="done"
      // The button that React Native adds above an iOS number pad is otherwise always in English.
      inputAccessoryViewButtonLabel={t('done')}
      autoComplete="off"
      autoCorrect={false}
      selectTextOnFocus
      {...props}
    />
  );
}
