import {
  ACTIVITY_FACTOR,
  computeTargetBreakdown,
  KCAL_TARGET_RANGE,
  PROTEIN_G_PER_KG,
  targetsFor,
  type Person,
} from '@mesura/core/targets';
import { kgFrom, type UnitSystem } from '@mesura/core/units';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { joinUnits } from '@/locales/format/joinUnits';
import { createNumberFormats } from '@/locales/format/numbers';
import { space } from '@/styles/tokens';

function BreakdownRow({
  amount,
  ...rowProps
}: {
  title: string;
  subtitle?: string;
  amount: string;
}) {
  return <ListRow {...rowProps} trailing={<Text weight="semibold">{amount}</Text>} />;
}

interface TargetBreakdownProps {
  person: Person;
  units: UnitSystem;
  /** The computed total gets its own row only when it differs from this value. */
  currentKcal: number;
}

export function TargetBreakdown({ person, units, currentKcal }: TargetBreakdownProps) {
  const { t } = useTranslation(['onboarding', 'common']);
  const { language, region } = useFormat();
  const format = createNumberFormats({ language, region, units });
  const breakdown = computeTargetBreakdown(person);
  const computedKcal = targetsFor(person).kcal;
  const activityFactor = format.number(ACTIVITY_FACTOR[person.activity], 3);
  return (
    <Card gap={space.xs}>
      <Text role="heading" weight="semibold">
        {t('breakdown.title')}
      </Text>
      <ListGroup plain>
        <BreakdownRow
          title={t('breakdown.resting')}
          subtitle={t('breakdown.restingDetail', {
            sex: t(`sex.${person.sex}`).toLowerCase(),
            age: person.ageYears,
            height: format.height(person.heightCm),
            weight: joinUnits(format.weight(person.weightKg)),
          })}
          amount={format.number(breakdown.restingKcal)}
        />
        <BreakdownRow
          title={t('breakdown.activity')}
          subtitle={`${t(`activity.level${person.activity}.name`)}, × ${activityFactor}`}
          amount={format.signed(breakdown.activityKcal)}
        />
        {breakdown.offsetKcal !== 0 && (
          <BreakdownRow
            title={t('breakdown.offset')}
            subtitle={t('breakdown.offsetDetail')}
            amount={format.signed(breakdown.offsetKcal)}
          />
        )}
        <BreakdownRow
          title={t(`common:goals.${person.goal}`)}
          subtitle={t('breakdown.goalDetail', {
            effect: t(`goal.${person.goal}.effect`),
            maintenance: format.kcal(breakdown.maintenanceKcal),
          })}
          amount={format.signed(breakdown.goalKcal)}
        />
        {breakdown.clampKcal !== 0 && (
          <BreakdownRow
            title={t('breakdown.clamp')}
            subtitle={t('breakdown.clampDetail', {
              min: format.number(KCAL_TARGET_RANGE.min),
              max: format.kcal(KCAL_TARGET_RANGE.max),
            })}
            amount={format.signed(breakdown.clampKcal)}
          />
        )}
        {computedKcal !== currentKcal && (
          <BreakdownRow title={t('breakdown.total')} amount={format.number(computedKcal)} />
        )}
      </ListGroup>
      <Text variant="caption" color="secondary">
        {t('breakdown.note', {
          protein: format.grams(PROTEIN_G_PER_KG * kgFrom(units, 1)),
          weightUnit: format.weightUnit,
        })}
      </Text>
    </Card>
  );
}
