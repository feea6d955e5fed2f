import { parseBarcode, type BarcodeProblem } from '@mesura/core/barcode/barcode';
import Barcode from 'lucide-react-native/icons/barcode';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';

/** Allows 14 digits with a separator after each. */
const INPUT_MAX_LENGTH = 32;

interface BarcodeInputSheetProps {
  visible: boolean;
  /** Receives the key from `parseBarcode`. */
  onSubmit: (barcode: string) => unknown;
  onClose: () => void;
}

export function BarcodeInputSheet({ visible, onSubmit, onClose }: BarcodeInputSheetProps) {
  const { t } = useTranslation('barcode');
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<BarcodeProblem>();

  function changeText(newText: string) {
    setText(newText);
    setProblem(undefined);
  }

  function submitText() {
    const parsed = parseBarcode(text);
    if (parsed.ok) onSubmit(parsed.barcode);
    else setProblem(parsed.problem);
  }

  return (
    <Sheet
      visible={visible}
      title={t('input.open')}
      onClose={onClose}
      footer={<Button label={t('input.submit')} onPress={submitText} />}
    >
      <Field
        label={t('input.label')}
        hint={t('input.hint')}
        error={problem && t(`input.problems.${problem}`)}
        icon={Barcode}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitText}
        maxLength={INPUT_MAX_LENGTH}
        inputMode="numeric"
        returnKeyType="search"
        autoComplete="off"
        autoFocus
      />
    </Sheet>
  );
}
