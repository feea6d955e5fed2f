import type { MealIdea } from '@mesura/core/contract/ideas';
import { nutrientsIn } from '@mesura/core/diary/portion';
import { listMacroExcesses } from '@mesura/core/ideas/budget';
import type { Nutrients } from '@mesura/core/nutrition';
import { isOverTarget } from '@mesura/core/progress/intake';
import { capitalise } from '@mesura/core/text';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { FoodPicture } from '@/features/foods/components/FoodPicture';
import { KcalText } from '@/features/foods/components/KcalText';
import { MacroLine } from '@/features/foods/components/MacroLine';
import { SaveRecipeButton } from '@/features/foods/components/SaveRecipeButton';
import { useFormat } from '@/hooks/useFormat';
import { joinUnits } from '@/locales/format/joinUnits';
import { layout } from '@/styles/layout';
import { size, space } from '@/styles/tokens';
import { Recipe } from './Recipe';

interface IdeaCardProps {
  idea: MealIdea;
  remaining: Nutrients;
  isLogged: boolean;
  onLog: () => Promise<void>;
}

/** A generic dish takes the kind of its highest-energy ingredient, as its diary row will. */
function getPictureKind({ kind, ingredients }: MealIdea) {
  if (kind !== 'dish') return kind;
  return [...ingredients].sort((a, b) => nutrientsIn(b).kcal - nutrientsIn(a).kcal)[0]?.kind;
}

export function IdeaCard({ idea, remaining, isLogged, onLog }: IdeaCardProps) {
  const { t } = useTranslation(['pantry', 'common']);
  const format = useFormat();
  const [isRecipeOpen, setIsRecipeOpen] = useState(false);
  const ingredientNames = capitalise(
    idea.ingredients.map(({ name }) => name.toLowerCase()).join(', '),
  );
  const excesses = listMacroExcesses(idea, remaining)
    .filter(({ macro }) => isOverTarget(idea, remaining, macro))
    .map(({ macro, grams }) =>
      t('ideas.macroAmount', {
        amount: format.grams(grams),
        macro: t(`common:macros.${macro}`).toLowerCase(),
      }),
    );

  async function logFromRecipe() {
    setIsRecipeOpen(false);
    await onLog();
  }

  return (
    <Card padding={14} gap={10}>
      <Touchable
        style={[layout.row, { gap: space.md, minHeight: size.touch }]}
        onPress={() => setIsRecipeOpen(true)}
      >
        <FoodPicture food={{ name: idea.name, kind: getPictureKind(idea) }} />
        <View style={layout.fill}>
          <Text weight="semibold">{idea.name}</Text>
          <Text variant="secondary" color="secondary" numberOfLines={2}>
            {`${ingredientNames}\u00a0·\u00a0${joinUnits(format.foodWeight(idea.grams))}`}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={16} color="secondary" />
      </Touchable>
      <Divider />
      <View style={[layout.spread, { minHeight: size.touch }]}>
        <View style={layout.fill}>
          <KcalText kcal={idea.kcal} variant="heading" />
          <MacroLine nutrients={idea} />
        </View>
        {isLogged ? (
          <Tag icon={Check} label={t('ideas.logged')} />
        ) : (
          <Button
            variant="tint"
            size="medium"
            icon={Plus}
            label={t('ideas.log')}
            accessibilityLabel={t('ideas.logNamed', { name: idea.name })}
            onPress={onLog}
          />
        )}
      </View>
      {!isLogged && excesses.length > 0 && (
        <Text variant="caption" color="secondary">
          {t('ideas.excess', { amounts: excesses.join(', ') })}
        </Text>
      )}
      <Sheet
        visible={isRecipeOpen}
        title={idea.name}
        footer={
          <Button
            icon={isLogged ? Check : Plus}
            label={t(isLogged ? 'ideas.logged' : 'ideas.logMeal')}
            disabled={isLogged}
            onPress={logFromRecipe}
          />
        }
        onClose={() => setIsRecipeOpen(false)}
      >
        <Recipe idea={idea} />
        <SaveRecipeButton
          name={idea.name}
          ingredients={idea.ingredients}
          servingCount={1}
          onOpen={() => setIsRecipeOpen(false)}
        />
      </Sheet>
    </Card>
  );
}
