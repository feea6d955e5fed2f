import { NAME_MAX_LENGTH } from '@mesura/core/diary/portion';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { FieldError } from '@/components/FieldError';
import { NumberField } from '@/components/NumberField';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/hooks/useDisplaySize';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import type { RecipeForm } from '../hooks/useRecipeForm';

export function RecipeFields({ form }: { form: RecipeForm }) {
  const { t } = useTranslation('recipes');
  const fieldStyle = useIsLargeText() ? layout.fullRow : layout.fill;
  return (
    <Card gap={space.md}>
      <Field
        label={t('name')}
        value={form.name}
        maxLength={NAME_MAX_LENGTH}
        returnKeyType="done"
        error={form.isNameMissing ? t('nameRequired') : undefined}
        onChangeText={form.setName}
      />
      <View style={layout.stack}>
        <View style={styles.yieldRow}>
          <NumberField label={t('servings')} {...form.servings.field} style={fieldStyle} />
          <NumberField label={t('cookedWeight')} {...form.cookedWeight.field} style={fieldStyle} />
        </View>
        <FieldError message={form.problem && t(`problems.${form.problem}`)} />
      </View>
      <Text variant="caption" color="secondary">
        {t('yieldHint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  yieldRow: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});
