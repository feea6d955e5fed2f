import { useRuntime } from '@/runtime/context';
import { Action, Actions, Note, Section } from '../panel/parts';

export function CoachSection() {
  const { coach, subscription } = useRuntime();

  async function spendFreeMessages() {
    if (subscription.isPro()) throw new Error('A subscriber has no free limit.');
    const { left } = subscription.allowance('coach');
    for (let count = 0; count < left; count += 1) await coach.sendMessage('How am I doing?');
  }

  return (
    <Section title="Coach">
      <Note>
        For the safety advice, send “I feel faint” or “Quiero comer 800 calorías”. Try it offline,
        past the free limit, and with the model set to Refuses.
      </Note>
      <Note>
        For a card, send “What can I cook tonight?”, “Start a fast” or “Change my target”. For the
        allergy warning, turn on Peanuts and ask for “something sweet”.
      </Note>
      <Actions>
        <Action label="Spend the free messages" onPress={spendFreeMessages} />
      </Actions>
    </Section>
  );
}
