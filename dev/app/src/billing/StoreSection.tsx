import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useRuntime } from '@/runtime/context';
import { devApi } from '../devApi';
import { Action, Actions, Note, Section } from '../panel/parts';
import { payOutsideApp } from '.';
import { storeOnPhone, tellStore } from './storeAccount';

const EVENTS = {
  renew: 'Renew',
  cancel: 'Cancel renewal',
  grace: 'Grace period',
  hold: 'On hold',
  pause: 'Pause',
  resume: 'Payment recovered',
  expire: 'Expire',
  refund: 'Refund',
};

const fetchVerification = () => devApi<{ available: boolean }>('/store/verification');

export function StoreSection() {
  const { subscription } = useRuntime();
  const { isPro, entitlement } = useStore(subscription.store);
  const { reachable, offersTrial, offersIntroductoryPrice, pendingOrder } = useStore(storeOnPhone);
  const verification = useQuery({
    queryKey: ['remote', 'verification'],
    queryFn: fetchVerification,
  });
  const isVerificationDown = verification.data?.available === false;

  async function toggleVerification() {
    await devApi('/store/verification', { available: isVerificationDown });
    await verification.refetch();
  }

  return (
    <Section title="Store">
      <Note>
        {`isPro: ${isPro}`}
        {entitlement && ` (${entitlement.plan}, ${entitlement.status})`}
      </Note>
      <Actions>
        {(!isPro || pendingOrder) && (
          <Action
            label={pendingOrder ? 'Approve the payment' : 'Buy outside the app'}
            onPress={() => payOutsideApp(pendingOrder ?? { plan: 'yearly' })}
          />
        )}
        {entitlement &&
          Object.entries(EVENTS).map(([event, label]) => (
            <Action
              key={event}
              label={label}
              onPress={() => tellStore(event).then(subscription.refresh)}
            />
          ))}
        <Action label="New store account" onPress={() => tellStore('signOut')} />
      </Actions>
      <Actions>
        <Action
          label="Offer a trial"
          selected={offersTrial}
          onPress={() => storeOnPhone.setState({ offersTrial: !offersTrial })}
        />
        <Action
          label="Offer an introductory price"
          selected={offersIntroductoryPrice}
          onPress={() =>
            storeOnPhone.setState({ offersIntroductoryPrice: !offersIntroductoryPrice })
          }
        />
        <Action
          label="Store unreachable"
          selected={!reachable}
          onPress={() => storeOnPhone.setState({ reachable: !reachable })}
        />
        {verification.data && (
          <Action
            label="Verification down"
            selected={isVerificationDown}
            onPress={toggleVerification}
          />
        )}
      </Actions>
      <Actions>
        <Action
          label="Spend the AI budget"
          onPress={() => devApi('/ai-budget', { isSpent: true })}
        />
        <Action
          label="Refill the AI budget"
          onPress={() => devApi('/ai-budget', { isSpent: false })}
        />
      </Actions>
    </Section>
  );
}
