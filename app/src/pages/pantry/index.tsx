import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { useOnline } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { IdeaList } from './components/IdeaList';
import { IdeasHeader } from './components/IdeasHeader';
import { IdeasPlaceholder } from './components/IdeasPlaceholder';
import { PantryCard } from './components/PantryCard';
import { useMealIdeas } from './hooks/useMealIdeas';

export function PantryPage() {
  const { t } = useTranslation(['pantry', 'common']);
  const isOnline = useOnline();
  const { summary, batch, isLoading, isTargetReached, errorMessage, requestIdeas } = useMealIdeas();

  const scrollRef = useRef<ScrollView>(null);
  const pantryHeight = useRef(0);
  const hasIdeas = Boolean(batch);

  // On a small screen the pantry would hide the spinner and the ideas that replace it.
  useEffect(() => {
    if (hasIdeas || isLoading)
      scrollRef.current?.scrollTo({ y: pantryHeight.current, animated: false });
  }, [hasIdeas, isLoading]);

  const footer = !isTargetReached && (
    <View style={layout.stack}>
      {!isOnline && <Banner icon={WifiOff} message={t('common:failures.offline')} />}
      {isOnline && errorMessage !== null && <Banner message={errorMessage} />}
      <Button
        icon={Sparkles}
        label={t(batch ? 'ideas.requestAgain' : 'ideas.request')}
        busy={isLoading}
        disabled={!isOnline}
        onPress={requestIdeas}
      />
    </View>
  );

  return (
    <Screen
      header={<PageHeader title={t('title')} />}
      footer={footer}
      plainFooter
      scrollRef={scrollRef}
    >
      <View onLayout={(event) => (pantryHeight.current = event.nativeEvent.layout.height)}>
        <PantryCard />
      </View>
      {summary && <IdeasHeader summary={summary} slot={isLoading ? undefined : batch?.slot} />}
      {summary && batch && !isLoading ? (
        <IdeaList batch={batch} remaining={summary.remaining} />
      ) : (
        <IdeasPlaceholder isLoading={isLoading} isTargetReached={isTargetReached} />
      )}
    </Screen>
  );
}
