import { MINUTE_MS } from '@mesura/core/days';
import { elapsedMs, stateOf } from '@mesura/core/fasting/fast';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import type { FastDraft } from '@/features/fasting';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/runtime/context';
import { layout } from '@/styles/layout';

export function DraftSummary({ draft }: { draft: FastDraft }) {
  const { t } = useTranslation('fasting');
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const state = stateOf(draft);
  return (
    <View accessible aria-live="polite" style={layout.spread}>
      <Text variant="display" style={layout.shrink}>
        {format.duration(elapsedMs(draft, now))}
      </Text>
      <Tag label={t(`states.${state}`)} tone={state === 'broken' ? 'neutral' : 'green'} />
    </View>
  );
}
