import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Hero } from '@/components/Hero';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { layout } from '@/styles/layout';

export function FeatureHero() {
  const { t } = useTranslation(['reminders', 'common']);
  return (
    <Hero style={layout.stack}>
      <View style={layout.row}>
        <Tag tone="gold" icon={Sparkles} label={t('common:pro')} />
      </View>
      <Text variant="title" color="white">
        {t('ai.headline')}
      </Text>
      <Text variant="secondary" color="onForest">
        {t('ai.description')}
      </Text>
    </Hero>
  );
}
