import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Chip } from '@/components/Chip';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { sourceTopics } from '@/features/sources/topics';
import type { PageProps } from '@/navigation/params';
import { space } from '@/styles/tokens';
import { FigureCard } from './components/FigureCard';
import { HEALTH_FIGURES } from './figures';

export function SourcesPage({ navigation, route }: PageProps<'Sources'>) {
  const { t } = useTranslation(['sources', 'settings']);
  const selectedTopic = route.params.topic;
  return (
    <Screen header={<PageHeader title={t('title')} />} gap={space.md}>
      <View role="radiogroup" aria-label={t('topicsLabel')} style={styles.topics}>
        {sourceTopics.map((topic) => (
          <Chip
            key={topic}
            label={t(`topics.${topic}`)}
            selected={topic === selectedTopic}
            onPress={() => navigation.setParams({ topic })}
            style={styles.topic}
          />
        ))}
      </View>
      {HEALTH_FIGURES[selectedTopic].map((figure) => (
        <FigureCard key={figure.name} figure={figure} />
      ))}
      <Banner tone="green" message={t('settings:about.disclaimer')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  topics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  topic: { flexGrow: 1, minWidth: '30%' },
});
