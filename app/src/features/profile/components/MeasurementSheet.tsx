import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import type { MeasurementFieldProps } from '@/components/RulerField';
import { Sheet } from '@/components/Sheet';
import { useAction } from '@/hooks/useAction';

interface MeasurementSheetProps {
  title: string;
  defaultValue: number;
  /** False if the user must change `defaultValue` before saving. */
  isDefaultValid?: boolean;
  renderField: (props: MeasurementFieldProps) => ReactNode;
  onSave: (value: number) => Promise<void>;
  onClose: () => void;
}

export function MeasurementSheet({
  title,
  defaultValue,
  isDefaultValid = true,
  renderField,
  onSave,
  onClose,
}: MeasurementSheetProps) {
  const { t } = useTranslation();
  const initialValue = isDefaultValid ? defaultValue : null;
  const [value, setValue] = useState(initialValue);
  const [showError, setShowError] = useState(false);

  const saveValue = useAction(async () => {
    if (value === null) return setShowError(true);
    await onSave(value);
    onClose();
  });

  return (
    <Sheet
      title={title}
      isDirty={value !== initialValue}
      onClose={onClose}
      footer={<Button label={t('save')} busy={saveValue.busy} onPress={saveValue.run} />}
    >
      {renderField({ defaultValue, showError, onChange: setValue })}
    </Sheet>
  );
}
