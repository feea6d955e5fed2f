import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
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
        icon={CreditCard}
        title={t('details.plan')}
        // A subscriber's status is on the membership card.
        subtitle={isPro ? undefined : statusText}
        badge={sandbox && <Tag tone="neutral" label={t('details.testPurchase')} />}
        value={t(`plans.${plan}.name`)}
      />
      {nextPlan && (
        <ListRow
          icon={CalendarCheck}
          title={t('details.nextPlan')}
          value={t(`plans.${nextPlan}.name`)}
        />
      )}
    </ListGroup>
  );
}
