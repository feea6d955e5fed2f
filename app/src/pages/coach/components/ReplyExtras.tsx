import { dayOf } from '@mesura/core/days';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import type { ChatMessage } from '@/db/schema/chat';
import { useIsNarrowWindow } from '@/hooks/useDisplaySize';
import { useTimeZone, useToday } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { size } from '@/styles/tokens';
import { useSummaryText } from '../hooks/useSummaryText';
import { FastCard } from './FastCard';
import { MealCard } from './MealCard';
import { ScreenCard } from './ScreenCard';

/** A reply's allergy warning and card. Meals and fasts are offered only on the day of the reply. */
export const ReplyExtras = memo(function ReplyExtras({ message }: { message: ChatMessage }) {
  const { t } = useTranslation('coach');
  const { listRestrictionNames } = useSummaryText();
  const isNarrowWindow = useIsNarrowWindow();
  const isCurrent = dayOf(message.createdAt, useTimeZone()) === useToday();
  const { card, conflicts } = message;

  return (
    <View style={[layout.stack, !isNarrowWindow && styles.bubbleWidth]}>
      {conflicts && (
        <Banner message={t('conflict', { names: listRestrictionNames(conflicts).join(', ') })} />
      )}
      {card?.type === 'meal' && <MealCard message={message} card={card} isCurrent={isCurrent} />}
      {card?.type === 'fast' && isCurrent && <FastCard hours={card.hours} />}
      {card?.type === 'screen' && <ScreenCard screen={card.screen} />}
    </View>
  );
});

const styles = StyleSheet.create({ bubbleWidth: { marginRight: size.touch } });
