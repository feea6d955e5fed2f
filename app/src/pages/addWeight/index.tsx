import { clamp } from '@mesura/core/numbers';
import { kgFrom, weightIn, weightRule } from '@mesura/core/units';
import { useTranslation } from 'react-i18next';
import { DayField } from '@/components/DayField';
import { EditorButtons } from '@/components/EditorButtons';
import { RulerField } from '@/components/RulerField';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useProfile } from '@/features/profile/useProfile';
import { useFormat } from '@/hooks/useFormat';
import type { PageProps } from '@/navigation/params';
import { useToday } from '@/runtime/context';
import { useWeightEditor } from './hooks/useWeightEditor';

export function AddWeightPage({ navigation, route }: PageProps<'AddWeight'>) {
  const { t } = useTranslation('progress');
  const format = useFormat();
  const { units } = useProfile();
  const entry = route.params?.entry;
  const editor = useWeightEditor(entry);

  return (
    <Sheet
      title={t(entry ? 'editor.editTitle' : 'addWeight')}
      isDirty={editor.isDirty}
      onClose={navigation.goBack}
      footer={
        <EditorButtons
          deleteLabel={t('editor.delete')}
          onSave={editor.saveEntry}
          onDelete={entry && (() => editor.deleteEntry(entry))}
        />
      }
    >
      <RulerField
        label={t('weight')}
        defaultValue={clamp(weightIn(units, editor.initialKg), weightRule(units).range)}
        rule={weightRule(units)}
        decimals={1}
        showError={editor.hasSubmitted}
        onChange={(value) => editor.setKg(value === null ? null : kgFrom(units, value))}
      />
      <DayField
        label={t('editor.date')}
        value={editor.date}
        max={useToday()}
        onChange={editor.setDate}
      />
      {editor.replacedEntry && (
        <Text variant="caption" color="secondary">
          {t('editor.replaces', { weight: format.weight(editor.replacedEntry.kg) })}
        </Text>
      )}
    </Sheet>
  );
}
