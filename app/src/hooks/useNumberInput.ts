import { parseNumber, type NumberProblem, type NumberRule } from '@mesura/core/parseNumber';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';

/** Puts into words why a typed number was refused. */
export function useNumberMessage() {
  const { t } = useTranslation();
  const format = useFormat();
  /** Groups digits only where `parseNumber` accepts them: "5,000" grams is ambiguous. */
  function formatBound(bound: number, unit: NumberRule['unit']) {
    const groupedText = format.number(bound, 1);
    return parseNumber(groupedText, { unit }).ok ? groupedText : format.input(bound);
  }
  return (problem: NumberProblem, { range, unit }: NumberRule = {}): string =>
    t(`numberProblems.${problem}`, {
      decimalSeparator: format.region.decimalSeparator,
      min: range && formatBound(range.min, unit),
      max: range && [formatBound(range.max, unit), unit].filter(Boolean).join(' '),
    });
}

interface NumberInputRule extends NumberRule {
  /** A blank is then valid, and its value is `null`. */
  optional?: boolean;
  decimals?: number;
}

/** The state of one NumberField. Left untouched, it gives back the exact value that it was given. */
export function useNumberInput(initial: number | null, rule: NumberInputRule = {}) {
  const format = useFormat();
  const messageFor = useNumberMessage();
  const textOf = (value: number | null) =>
    value === null ? '' : format.input(value, rule.decimals);
  const [given, setGiven] = useState(initial);
  const [text, setText] = useState(textOf(initial));
  const [checked, setChecked] = useState(false);

  const parsed = parseNumber(text, rule);
  const problem =
    parsed.ok || (parsed.problem === 'empty' && rule.optional) ? null : parsed.problem;
  const untouched = text === textOf(given);

  function setValue(value: number | null) {
    setGiven(value);
    setText(textOf(value));
  }

  return {
    value: parsed.ok ? (untouched ? given : parsed.value) : null,
    valid: !problem,
    dirty: text !== textOf(initial),
    /** Shows the error, if there is one, and says whether the field is valid. */
    check() {
      setChecked(true);
      return !problem;
    },
    set: setValue,
    /** Multiplies a value that the app supplied. Text that the user typed is never changed. */
    scaleGivenValue(factor: number) {
      if (untouched && given !== null) setValue(given * factor);
    },
    field: {
      value: text,
      unit: rule.unit,
      error: checked && problem ? messageFor(problem, rule) : undefined,
      onChangeText: setText,
      onBlur: () => setChecked(checked || text !== ''),
    },
  };
}
