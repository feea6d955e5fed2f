import type { Period } from '@mesura/core/progress/period';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { TabHeader } from '@/components/TabHeader';
import { useFormat } from '@/hooks/useFormat';
import { useNavigator } from '@/navigation/useNavigator';

export function ProgressHeader({ period }: { period?: Period }) {
  const { t } = useTranslation('progress');
  const navigation = useNavigator();
  const format = useFormat();
  // The blank line keeps the title in position while the period loads.
  const subtitle = period
    ? `${format.day(period.from, 'short')} – ${format.relativeDay(period.to, 'short')}`
    : '\u00a0';
  return (
    <TabHeader
      title={t('title')}
      subtitle={subtitle}
      trailing={
        <Button
          label={t('weight')}
          aria-label={t('addWeight')}
          icon={Plus}
          size="medium"
          onPress={() => navigation.navigate('AddWeight')}
        />
      }
    />
  );
}
