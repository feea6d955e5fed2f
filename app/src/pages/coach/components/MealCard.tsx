import type { MealCard as MealCardData } from '@mesura/core/contract/coach';
import type { Ingredient } from '@mesura/core/contract/diet';
import { totalIn } from '@mesura/core/diary/portion';
import { areRestrictionsEqual, NO_RESTRICTIONS } from '@mesura/core/diet/restrictions';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListGroup } from '@/components/ListGroup';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import type { ChatMessage } from '@/db/schema/chat';
import { useRestrictions } from '@/features/coach/hooks';
import { useEntry, useLogFeedback } from '@/features/diary/hooks';
import { MacroLine } from '@/features/foods/components/MacroLine';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { size, space } from '@/styles/tokens';
import { IngredientRow } from './IngredientRow';

interface MealCardProps {
  message: ChatMessage;
  card: MealCardData;
  isCurrent: boolean;
}

export function MealCard({ message, card, isCurrent }: MealCardProps) {
  const { t } = useTranslation('coach');
  const { coach, diary } = useRuntime();
  const format = useFormat();
  const { showLoggedToast } = useLogFeedback();
  const { data: loggedEntry } = useEntry(message.loggedEntryId ?? '');
  const { data: restrictions } = useRestrictions();
  const isOffered = isCurrent && loggedEntry === null && restrictions !== undefined;
  const canLog =
    isOffered && areRestrictionsEqual(card.restrictions ?? NO_RESTRICTIONS, restrictions);
  const { ingredients, slot = diary.slotNow() } = card;
  const total = totalIn(ingredients);

  const logging = useAction(async () => {
    showLoggedToast(await coach.logMealCard(message.id, card, slot));
    await diary.showToday();
  });
  const replacing = useAction((index: number, replacements: Ingredient[]) =>
    coach.saveMealCard(message.id, {
      ...card,
      ingredients: ingredients.flatMap((item, itemIndex) =>
        itemIndex === index ? replacements : item,
      ),
    }),
  );

  if (isOffered && !canLog) return <Banner message={t('cards.withdrawn')} />;

  return (
    <Card padding={14} style={styles.card}>
      <ListGroup plain>
        {ingredients.map((ingredient, index) => (
          <IngredientRow
            key={index}
            ingredient={ingredient}
            isEditable={canLog}
            onChange={(grams) => replacing.run(index, [{ ...ingredient, grams }])}
            onDelete={ingredients.length > 1 ? () => replacing.run(index, []) : undefined}
          />
        ))}
      </ListGroup>
      <View style={[layout.wrap, styles.footer]}>
        <View>
          <Text weight="semibold">{format.kcal(total.kcal)}</Text>
          <MacroLine nutrients={total} />
        </View>
        {loggedEntry && <Tag icon={Check} label={t('cards.logged')} />}
        {canLog && (
          <Button
            size="small"
            icon={Plus}
            label={t(`cards.logAs.${slot}`)}
            busy={logging.busy}
            onPress={logging.run}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs },
  footer: { justifyContent: 'space-between', minHeight: size.touch, rowGap: space.sm },
});
