import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { LoadStatus } from '@/components/LoadStatus';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useEndedToast } from '@/features/fasting/hooks';
import { useFastText } from '@/features/fasting/useFastText';
import { useScreenQuery } from '@/hooks/screenVisibility';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import type { PageProps } from '@/navigation/params';
import { useRuntime } from '@/runtime/context';

/** Asks when the active fast ended, because its timer was probably left running. */
export function EndFastPage({ navigation, route }: PageProps<'EndFast'>) {
  const { fast } = route.params;
  const { t } = useTranslation(['fasting', 'common']);
  const { fasting } = useRuntime();
  const format = useFormat();
  const { formatInstant } = useFastText();
  const showEndedToast = useEndedToast();
  const query = useScreenQuery({
    queryKey: ['fasts', 'endOptions', fast.id],
    queryFn: () => fasting.listEndOptions(fast),
  });
  const [selectedIndex, setSelectedIndex] = useState(0);
  const selected = query.data?.[selectedIndex];
  const endedFast = selected && { ...fast, endAt: selected.endAt };

  const saving = useAction(async () => {
    if (!endedFast) return;
    const savedFast = await fasting.save(endedFast);
    navigation.goBack();
    showEndedToast(savedFast);
  });

  const footer = (
    <>
      <Button
        label={t('common:save')}
        disabled={!selected}
        busy={saving.busy}
        onPress={saving.run}
      />
      <Button label={t('editor.stillFasting')} variant="text" onPress={navigation.goBack} />
    </>
  );

  return (
    <Sheet title={t('endQuestion.title')} footer={footer} onClose={navigation.goBack}>
      <Text color="secondary">
        {t('endQuestion.message', { time: formatInstant(fast.startAt) })}
      </Text>
      {!query.data && <LoadStatus query={query} />}
      <ListGroup plain>
        <View role="radiogroup" aria-label={t('endQuestion.title')}>
          {query.data?.map(({ kind, endAt }, index) => (
            <ListRow
              key={index}
              title={t(`endQuestion.options.${kind}`)}
              subtitle={format.dayAndTime(endAt)}
              value={format.duration(endAt - fast.startAt)}
              selected={index === selectedIndex}
              onPress={() => setSelectedIndex(index)}
            />
          ))}
        </View>
        <ListRow
          title={t('endQuestion.otherTime')}
          onPress={() => navigation.replace('EditFast', { fast: endedFast ?? fast })}
        />
      </ListGroup>
    </Sheet>
  );
}
