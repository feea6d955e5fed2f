import { MINUTE_MS } from '@mesura/core/days';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Hero } from '@/components/Hero';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useRemindersState } from '@/features/reminders/hooks';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/runtime/context';
import { layout } from '@/styles/layout';

export function NextReminder() {
  const { t } = useTranslation('reminders');
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const { permission, planned } = useRemindersState();
  const next = planned.find(({ kind, at }) => kind !== 'ai' && kind !== 'support' && at > now);
  if (permission === 'denied') return null;

  return (
    <Hero style={layout.row}>
      <View style={layout.fill}>
        <Text variant="secondary" color="onForest">
          {t('next.label')}
        </Text>
        <Text variant="title" color="white">
          {next ? format.dayAndTime(next.at) : t('next.none')}
        </Text>
        <Text variant="secondary" color="onForest">
          {next ? next.title : t('next.hint')}
        </Text>
      </View>
      <Icon icon={next ? BellRing : Bell} size={32} color="forestAccent" />
    </Hero>
  );
}
