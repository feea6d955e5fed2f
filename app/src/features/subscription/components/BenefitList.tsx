import { PRO_DAILY_COACH } from '@mesura/core/limits';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { benefits } from '../benefits';

export function BenefitList({ title }: { title?: string }) {
  const { t } = useTranslation('subscription');
  return (
    <ListGroup title={title}>
      {benefits.map(({ id, icon, tone }) => (
        <ListRow
          key={id}
          leading={<IconTile icon={icon} tone={tone} />}
          title={t(`benefits.${id}.title`)}
          subtitle={t(`benefits.${id}.detail`, { limit: PRO_DAILY_COACH })}
        />
      ))}
    </ListGroup>
  );
}
