import { ADVICE } from '@mesura/core/coach/advice';
import { macros } from '@mesura/core/nutrition';
import { compareWithTarget, isOverTarget } from '@mesura/core/progress/intake';
import { KCAL_TARGET_RANGE } from '@mesura/core/targets';
import Utensils from 'lucide-react-native/icons/utensils';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { FormattedText } from '@/features/chat/components/FormattedText';
import { GetHelpLink } from '@/features/coach/components/GetHelpLink';
import type { Progress } from '@/features/weight/progress';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { macroTones, OVER_TARGET_TONE } from '@/styles/theme';
import { space } from '@/styles/tokens';
import { IntakeChart } from './IntakeChart';
import { MeterRow } from './MeterRow';

const COMPARISON_TONES = { under: 'neutral', onTarget: 'green', over: OVER_TARGET_TONE } as const;

export const IntakeCard = memo(function IntakeCard({ progress }: { progress: Progress }) {
  const { t } = useTranslation(['progress', 'checkIn', 'common']);
  const format = useFormat();
  const { averageIntake } = progress;
  if (!averageIntake) {
    return (
      <Card padding={0}>
        <EmptyState
          icon={Utensils}
          title={t('intake.emptyTitle')}
          message={t(
            progress.incompleteIntake.length > 1
              ? 'checkIn:intake.partLogged'
              : 'intake.emptyMessage',
          )}
        />
      </Card>
    );
  }

  const { dayCount, eaten, target } = averageIntake;
  const comparison = compareWithTarget(eaten, target);
  const differenceKcal = Math.abs(Math.round(eaten.kcal) - Math.round(target.kcal));
  return (
    <Card>
      <View accessible style={[layout.wrap, styles.header]}>
        <View>
          <Text variant="secondary" color="secondary">
            {t('intake.title')}
          </Text>
          <Text variant="title">
            {format.number(eaten.kcal)}
            <Text variant="secondary" color="secondary">{` / ${format.kcal(target.kcal)}`}</Text>
          </Text>
        </View>
        <Tag
          label={t(`intake.${comparison}`, { kcal: format.number(differenceKcal) })}
          tone={COMPARISON_TONES[comparison]}
        />
      </View>
      <IntakeChart progress={progress} />
      <View style={[layout.stack, styles.macros]}>
        {macros.map((macro) => (
          <MeterRow
            key={macro}
            label={t(`common:macros.${macro}`)}
            value={eaten[macro]}
            max={target[macro]}
            unit="g"
            tone={isOverTarget(eaten, target, macro) ? OVER_TARGET_TONE : macroTones[macro]}
          />
        ))}
        <Text variant="caption" color="secondary">
          {t('intake.dayCount', { count: dayCount, formattedCount: format.number(dayCount) })}
        </Text>
        {Math.round(eaten.kcal) < KCAL_TARGET_RANGE.min && (
          <>
            <FormattedText text={ADVICE.low_intake[format.language]} />
            <GetHelpLink />
          </>
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  macros: { marginTop: space.md },
});
