import ChartPie from 'lucide-react-native/icons/chart-pie';
import Droplet from 'lucide-react-native/icons/droplet';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import type { ReviewEditor } from '../reviewEditor';
import type { MealSheetName } from './MealSheet';

interface MealControlsProps {
  editor: ReviewEditor;
  onOpen: (name: MealSheetName) => void;
}

/** A chip for each sheet that edits the whole meal. One that the user has set shows its value. */
export function MealControls({ editor: { review, summary }, onOpen }: MealControlsProps) {
  const { t } = useTranslation('review');
  const format = useFormat();
  const controls = [
    { name: 'add', icon: Plus, value: undefined },
    {
      name: 'weight',
      icon: Scale,
      value: review.weighing && format.foodWeight(review.weighing.totalG),
    },
    { name: 'oil', icon: Droplet, value: undefined },
    {
      name: 'share',
      icon: ChartPie,
      value: summary.share < 1 ? format.percent(summary.share) : undefined,
    },
  ] as const;

  return (
    <View style={styles.row}>
      {controls.map(({ name, icon, value }) => (
        <Chip
          key={name}
          label={value ?? t(`${name}.action`)}
          aria-label={value && `${t(`${name}.title`)}: ${value}`}
          icon={icon}
          accent={!!value}
          dense
          onPress={() => onOpen(name)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the chips' touch padding.
  row: { ...layout.wrap, columnGap: 6, marginVertical: -space.xs },
  chip: { flexGrow: 1 },
});
