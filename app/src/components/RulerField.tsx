import { clamp, roundTo, type Range } from '@mesura/core/numbers';
import { parseNumber, type NumberRule } from '@mesura/core/parseNumber';
import { useState } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useNumberMessage } from '@/hooks/useNumberInput';
import { RulerFieldLayout } from './Ruler/RulerFieldLayout';
import { RulerInput } from './Ruler/RulerInput';

export interface MeasurementFieldProps {
  /** Read on mount only. Change `key` to reset the field, for example when the unit changes. */
  defaultValue: number;
  /** Shows a validation error without waiting for blur. Set it after a submit attempt. */
  showError?: boolean;
  /** Receives `null` while the input is invalid. */
  onChange: (value: number | null) => void;
}

interface RulerFieldProps extends MeasurementFieldProps {
  label: string;
  rule: NumberRule & { range: Range };
  /** Also sets the ruler's step: 1 for 0 decimals, 0.1 for 1. */
  decimals: 0 | 1;
  /** Returns an error message to reject a value that satisfies `rule`. */
  validate?: (value: number) => string | null;
}

/** A number that can be dragged on a ruler, stepped or typed. */
export function RulerField({
  label,
  defaultValue,
  rule,
  decimals,
  showError,
  validate,
  onChange,
}: RulerFieldProps) {
  const format = useFormat();
  const formatProblem = useNumberMessage();
  // `format.fixed` would group the digits of a year.
  const formatValue = (amount: number) =>
    decimals === 0 ? format.input(amount) : format.fixed(amount, decimals);
  const [rulerValue, setRulerValue] = useState(clamp(defaultValue, rule.range));
  const [text, setText] = useState(formatValue(rulerValue));
  const [isEditing, setIsEditing] = useState(false);

  // Intl formatters cannot be passed to the UI thread.
  const decimalMark = format.fixed(0, 1).charAt(1);
  const formatIndex = (index: number) => {
    'worklet';
    return (index / 10 ** decimals).toFixed(decimals).replace('.', decimalMark);
  };

  function getError(inputText: string) {
    const parsed = parseNumber(inputText, rule);
    return parsed.ok ? (validate?.(parsed.value) ?? null) : formatProblem(parsed.problem, rule);
  }

  function changeText(nextText: string, source: 'keyboard' | 'ruler') {
    const parsed = parseNumber(nextText, rule);
    setText(nextText);
    setIsEditing(source === 'keyboard');
    if (parsed.ok) setRulerValue(parsed.value);
    onChange(parsed.ok && getError(nextText) === null ? parsed.value : null);
  }

  const error = showError || !isEditing ? getError(text) : null;
  return (
    <RulerFieldLayout
      label={label}
      value={roundTo(rulerValue, decimals)}
      valueText={`${formatValue(rulerValue)} ${rule.unit ?? ''}`.trim()}
      range={rule.range}
      step={1 / 10 ** decimals}
      error={error}
      onChange={(value) => changeText(formatValue(value), 'ruler')}
    >
      {(movingIndex) => (
        <RulerInput
          movingIndex={movingIndex}
          formatIndex={formatIndex}
          label={label}
          text={text}
          unit={rule.unit}
          invalid={error !== null}
          inputMode={rule.integer ? 'numeric' : 'decimal'}
          onChangeText={(nextText) => changeText(nextText, 'keyboard')}
          onBlur={() => setIsEditing(false)}
        />
      )}
    </RulerFieldLayout>
  );
}
