import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Logo } from '@/components/Logo';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { SourcesLink } from '@/features/sources/components/SourcesLink';
import { useNavigator } from '@/navigation/useNavigator';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

const SOURCE_GROUPS = [
  { name: 'foodData', sources: ['usda', 'openFoodFacts'] },
  { name: 'artwork', sources: ['fluentEmoji'] },
] as const;

export function AboutPage() {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigator();
  return (
    <Screen header={<PageHeader title={t('about.title')} />} gap={space.md}>
      <View style={[layout.centre, { marginTop: space.md }]}>
        <Logo size={64} />
        <Text variant="title" style={{ marginTop: space.sm }}>
          Mesura
        </Text>
        <Text variant="secondary" color="secondary">
          {t('about.version', { version: Constants.expoConfig?.version })}
        </Text>
      </View>
      {SOURCE_GROUPS.map(({ name, sources }) => (
        <ListGroup key={name} title={t(`about.${name}`)}>
          {sources.map((source) => (
            <ListRow
              key={source}
              title={t(`about.sources.${source}.title`)}
              subtitle={t(`about.sources.${source}.credit`)}
            />
          ))}
        </ListGroup>
      ))}
      <ListGroup title={t('about.legal')}>
        <ListRow
          title={t('common:terms')}
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
        <ListRow
          title={t('common:privacy')}
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
      </ListGroup>
      <Banner tone="green" message={t('about.disclaimer')} />
      <SourcesLink topic="targets" />
    </Screen>
  );
}
