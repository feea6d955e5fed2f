import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import { useIsPro } from '@/features/subscription/hooks';
import type { Membership } from '@/features/subscription/useMembership';

export function PlanDetails({ membership }: { membership: Membership }) {
  const { t } = useTranslation('subscription');
  const isPro = useIsPro();
  const { plan, nextPlan, sandbox, statusText } = membership;
  return (
    <ListGroup>
      <ListRow
        title={t('details.plan')}
        badge={sandbox && <Tag tone="neutral" label={t('details.testPurchase')} />}
        value={t(`plans.${plan}.name`)}
      />
      {/* A subscriber's status is on the membership card. */}
      {!isPro && <ListRow title={t('details.status')} value={statusText} />}
      {nextPlan && <ListRow title={t('details.nextPlan')} value={t(`plans.${nextPlan}.name`)} />}
    </ListGroup>
  );
}
