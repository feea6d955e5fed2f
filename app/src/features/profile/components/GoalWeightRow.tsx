import { WEIGHT_DIRECTION } from '@mesura/core/progress/weightGoal';
import { isUnderweight } from '@mesura/core/targets';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { PictureTile } from '@/components/Picture';
import { useFormat } from '@/hooks/useFormat';
import { createNumberFormats } from '@/locales/format/numbers';
import { GoalWeightSheet, type GoalWeightProps } from './GoalWeightSheet';

/** Renders nothing for a goal at maintenance, or for fat loss with no healthy weight to aim at. */
export function GoalWeightRow(props: GoalWeightProps) {
  const { t } = useTranslation('progress');
  const { language, region } = useFormat();
  const [isEditing, setIsEditing] = useState(false);
  const { person, units, goalKg } = props;
  const direction = WEIGHT_DIRECTION[person.goal];
  if (direction === 0 || (direction < 0 && isUnderweight(person))) return null;

  const format = createNumberFormats({ language, region, units });
  return (
    <>
      <ListGroup>
        <ListRow
          leading={<PictureTile name="target" />}
          title={t('goal.title')}
          subtitle={goalKg ? undefined : t('goal.optional')}
          value={goalKg ? format.weight(goalKg) : t('goal.add')}
          onPress={() => setIsEditing(true)}
        />
      </ListGroup>
      {isEditing && <GoalWeightSheet {...props} onClose={() => setIsEditing(false)} />}
    </>
  );
}
