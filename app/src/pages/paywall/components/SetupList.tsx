import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { PictureTile } from '@/components/Picture';
import { useAiNotificationsToggle } from '@/features/aiNotifications/useAiNotificationsToggle';
import { DeliveryBanner } from '@/features/reminders/components/DeliveryBanner';
import { useRemindersState } from '@/features/reminders/hooks';
import { useEarlyAccess, useEntitlement } from '@/features/subscription/hooks';
import { useAction } from '@/hooks/useAction';
import type { PaywallReason } from '@/navigation/params';
import { useRuntime } from '@/runtime/context';
import { TrialReminderRow } from './TrialReminderRow';

/** Switches for the parts of Pro that need a setting or a permission. */
export function SetupList({ reason }: { reason: PaywallReason }) {
  const { t } = useTranslation('paywall');
  const { reminders, subscription } = useRuntime();
  const firstChargeAt = useEntitlement()?.firstChargeAt;
  const aiNotificationsToggle = useAiNotificationsToggle();
  const hasEarlyAccess = useEarlyAccess();
  const setEarlyAccess = useAction(subscription.earlyAccess.set);
  const hasWeighInReminder = useRemindersState().reminders.some(
    ({ kind, enabled }) => kind === 'weigh_in' && enabled,
  );
  const setWeighInReminder = useAction(async (isEnabled: boolean) => {
    if (isEnabled) await reminders.requestPermission();
    await reminders.setEnabled(['weigh_in'], isEnabled);
  });

  return (
    <>
      <ListGroup title={t('welcome.setup')}>
        {firstChargeAt !== undefined && <TrialReminderRow firstChargeAt={firstChargeAt} />}
        {/* With this reason, the calling page enables them once the Paywall closes. */}
        {reason !== 'aiNotifications' && (
          <ListRow
            leading={<PictureTile name="bell" />}
            title={t('aiNotifications.benefit')}
            subtitle={t('welcome.aiNotificationsHint')}
            toggle={aiNotificationsToggle}
          />
        )}
        <ListRow
          leading={<PictureTile name="scale" />}
          title={t('welcome.weighInReminder')}
          subtitle={t('welcome.weighInHint')}
          toggle={{ value: hasWeighInReminder, onChange: setWeighInReminder.run }}
        />
        <ListRow
          leading={<PictureTile name="sparkles" />}
          title={t('describe.benefit')}
          subtitle={t('welcome.describeHint')}
          toggle={{ value: hasEarlyAccess, onChange: setEarlyAccess.run }}
        />
      </ListGroup>
      {(aiNotificationsToggle.value || hasWeighInReminder) && <DeliveryBanner />}
    </>
  );
}
