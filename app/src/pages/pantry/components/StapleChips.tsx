import { foldText } from '@mesura/core/text';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import type { PantryItem } from '@/db/schema/coach';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

const STAPLES = ['eggs', 'rice', 'spinach', 'chicken', 'lentils', 'tomatoes'] as const;

export function StapleChips({ items }: { items: PantryItem[] }) {
  const { t } = useTranslation('pantry');
  const saving = useAction(useRuntime().pantry.saveItem);
  const stockedNames = items.map(({ name }) => foldText(name));
  const missingNames = STAPLES.map((staple) => t(`staples.${staple}`)).filter(
    (name) => !stockedNames.includes(foldText(name)),
  );
  return (
    <View style={[layout.wrap, { paddingVertical: space.sm }]}>
      {missingNames.map((name) => (
        <Chip
          key={name}
          tone="green"
          icon={Plus}
          label={name}
          aria-label={t('items.addStaple', { name })}
          onPress={() => saving.run({ name })}
        />
      ))}
    </View>
  );
}
