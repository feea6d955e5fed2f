import { clamp } from '@mesura/core/numbers';
import { parseFeetAndInches } from '@mesura/core/parseHeight';
import { CM_PER_INCH, feetAndInches, heightRule, INCHES_PER_FOOT } from '@mesura/core/units';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RulerFieldLayout } from '@/components/Ruler/RulerFieldLayout';
import { RulerInput } from '@/components/Ruler/RulerInput';
import type { MeasurementFieldProps } from '@/components/RulerField';
import { useFormat } from '@/hooks/useFormat';
import { createNumberFormats } from '@/locales/format/numbers';

const INCHES_RANGE = heightRule('imperial').range;
const PARTS = [
  { name: 'feet', unit: 'ft' },
  { name: 'inches', unit: 'in' },
] as const;

function formatParts(totalInches: number) {
  const { feet, inches } = feetAndInches(totalInches * CM_PER_INCH);
  return { feet: String(feet), inches: String(inches) };
}

export function ImperialHeightField({ defaultValue, showError, onChange }: MeasurementFieldProps) {
  const { t } = useTranslation(['onboarding', 'common']);
  const { language, region } = useFormat();
  const format = createNumberFormats({ language, region, units: 'imperial' });
  const [totalInches, setTotalInches] = useState(clamp(defaultValue / CM_PER_INCH, INCHES_RANGE));
  const [texts, setTexts] = useState(formatParts(totalInches));
  const [isEditing, setIsEditing] = useState(false);
  const formatInches = (inches: number) => format.height(inches * CM_PER_INCH);

  function getError() {
    const parsed = parseFeetAndInches(texts);
    if (parsed.ok || (isEditing && !showError)) return null;
    if (parsed.problem === 'inchesOutOfRange') return t('height.inchesOutOfRange');
    return t(`common:numberProblems.${parsed.problem}`, {
      decimalSeparator: region.decimalSeparator,
      min: formatInches(INCHES_RANGE.min),
      max: formatInches(INCHES_RANGE.max),
    });
  }

  function selectInches(inches: number) {
    setTexts(formatParts(inches));
    setTotalInches(inches);
    onChange(inches * CM_PER_INCH);
  }

  function changeTexts(nextTexts: typeof texts) {
    const parsed = parseFeetAndInches(nextTexts);
    setTexts(nextTexts);
    setIsEditing(true);
    if (parsed.ok) setTotalInches(parsed.value);
    onChange(parsed.ok ? parsed.value * CM_PER_INCH : null);
  }

  const error = getError();
  return (
    <RulerFieldLayout
      label={t('height.label')}
      value={Math.round(totalInches)}
      valueText={formatInches(totalInches)}
      range={INCHES_RANGE}
      step={1}
      ticksPerLabel={INCHES_PER_FOOT}
      formatLabel={(inches) => `${inches / INCHES_PER_FOOT} ft`}
      error={error}
      onChange={selectInches}
    >
      {(movingIndex) =>
        PARTS.map(({ name, unit }) => (
          <RulerInput
            key={name}
            label={t(`height.${name}`)}
            text={texts[name]}
            unit={unit}
            invalid={error !== null}
            inputMode="numeric"
            movingIndex={movingIndex}
            formatIndex={(inches) => {
              'worklet';
              return String(
                name === 'feet' ? Math.floor(inches / INCHES_PER_FOOT) : inches % INCHES_PER_FOOT,
              );
            }}
            onChangeText={(text) => changeTexts({ ...texts, [name]: text })}
            onBlur={() => setIsEditing(false)}
          />
        ))
      }
    </RulerFieldLayout>
  );
}
