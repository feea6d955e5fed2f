import type { Instant } from '@mesura/core/days';
import { goalAt, type Phase } from '@mesura/core/fasting/fast';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Ring } from '@/components/Ring';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';

interface TimerRingProps {
  phase: Phase;
  now: Instant;
  targetHours: number;
}

export function TimerRing({ phase, now, targetHours }: TimerRingProps) {
  const { t } = useTranslation('fasting');
  const format = useFormat();

  function formatReading() {
    if (phase.kind === 'ready') {
      const time = format.time(goalAt({ startAt: now, targetHours }));
      return { value: `${targetHours} h`, caption: t('timer.wouldEndAt', { time }) };
    }
    if (phase.kind === 'eating') {
      return { value: format.timer(phase.until - now), caption: t('timer.untilNextFast') };
    }
    if (phase.kind === 'pastGoal') {
      const duration = format.duration(now - phase.until);
      return {
        value: format.timer(now - phase.from),
        caption: t('timer.beyondGoal', { duration }),
      };
    }
    const duration = format.duration(now - phase.from);
    return { value: format.timer(phase.until - now), caption: t('timer.elapsed', { duration }) };
  }

  const title = t(`timer.${phase.kind}`);
  const { value, caption } = formatReading();
  const hasTwoDigitHours = value.length > '9:59:59'.length;
  const isFasting = phase.kind === 'fasting' || phase.kind === 'pastGoal';
  return (
    <View style={layout.centre}>
      <Ring
        size={216}
        stroke={14}
        tone={phase.kind === 'eating' ? 'carbs' : 'green'}
        progress={phase.kind === 'ready' ? 0 : (now - phase.from) / (phase.until - phase.from)}
        label={t('timer.label')}
        valueText={`${title}: ${value}, ${caption}`}
      >
        <Text variant="secondary" color="secondary" maxFontSizeMultiplier={1.2}>
          {title}
        </Text>
        <Text
          variant="ring"
          tabular
          numberOfLines={1}
          adjustsFontSizeToFit
          style={hasTwoDigitHours && styles.longValue}
        >
          {value}
        </Text>
        <Text
          variant="secondary"
          weight={isFasting ? 'semibold' : 'regular'}
          color={isFasting ? 'green' : 'secondary'}
          maxFontSizeMultiplier={1.2}
        >
          {caption}
        </Text>
      </Ring>
    </View>
  );
}

const styles = StyleSheet.create({ longValue: { fontSize: 36 } });
