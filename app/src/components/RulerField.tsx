import { roundTo, type Range } from '@mesura/core/numbers';
import { parseNumber, type NumberRule } from '@mesura/core/parseNumber';
import { useState } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useNumberMessage } from '@/hooks/useNumberInput';
import { RulerFieldLayout } from './Ruler/RulerFieldLayout';
import { RulerInput } from './Ruler/RulerInput';

interface RulerFieldProps {
  label: string;
  /** Read on mount only. Change `key` to reset the field, for example when the unit changes. */
  defaultValue: number;
  rule: NumberRule & { range: Range };
  /** Also sets the ruler's step: 1 for 0 decimals, 0.1 for 1. */
  decimals: 0 | 1;
  /** Shows a validation error without waiting for blur. Set it after a submit attempt. */
  showError?: boolean;
  /** Receives `null` while the typed text is invalid. */
  onChange: (value: number | null) => void;
}

/** A number that can be dragged on a ruler, stepped or typed. */
export function RulerField({
  label,
  defaultValue,
  rule,
  decimals,
  showError,
  onChange,
}: RulerFieldProps) {
  const format = useFormat();
  const formatProblem = useNumberMessage();
  // `format.fixed` would group the digits of a year.
  const formatValue = (amount: number) =>
    decimals === 0 ? format.input(amount, 0) : format.fixed(amount, decimals);
  const [lastValidValue, setLastValidValue] = useState(defaultValue);
  const [text, setText] = useState(formatValue(defaultValue));
  const [isEditing, setIsEditing] = useState(false);

  const parsed = parseNumber(text, rule);
  const error =
    !parsed.ok && (showError || !isEditing) ? formatProblem(parsed.problem, rule) : null;

  function selectValue(value: number) {
    setText(formatValue(value));
    setLastValidValue(value);
    onChange(value);
  }

  function changeText(nextText: string) {
    const result = parseNumber(nextText, rule);
    setText(nextText);
    setIsEditing(true);
    if (result.ok) setLastValidValue(result.value);
    onChange(result.ok ? result.value : null);
  }

  return (
    <RulerFieldLayout
      label={label}
      value={roundTo(lastValidValue, decimals)}
      valueText={`${formatValue(lastValidValue)} ${rule.unit ?? ''}`.trim()}
      range={rule.range}
      step={1 / 10 ** decimals}
      error={error}
      onChange={selectValue}
    >
      <RulerInput
        label={label}
        text={text}
        unit={rule.unit}
        invalid={error !== null}
        inputMode={rule.integer ? 'numeric' : 'decimal'}
        onChangeText={changeText}
        onBlur={() => setIsEditing(false)}
      />
    </RulerFieldLayout>
  );
}
