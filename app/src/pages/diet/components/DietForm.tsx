import {
  allergens,
  AVOIDED_FOOD_MAX_LENGTH,
  diets,
  MAX_AVOIDED_FOODS,
  parseFoodList,
  type Allergen,
  type DietaryRestrictions,
} from '@mesura/core/diet/restrictions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';
import { space } from '@/styles/tokens';

export function DietForm({ savedRestrictions }: { savedRestrictions: DietaryRestrictions }) {
  const { t } = useTranslation(['coach', 'common']);
  const { coach } = useRuntime();
  const navigation = useNavigator();
  const [diet, setDiet] = useState(savedRestrictions.diet);
  const [selectedAllergens, setSelectedAllergens] = useState(savedRestrictions.allergens);
  const [avoidedText, setAvoidedText] = useState(savedRestrictions.avoidedFoods.join(', '));
  const avoidedFoods = parseFoodList(avoidedText);

  const allowLeaving = useLeaveGuard(
    diet !== savedRestrictions.diet ||
      !shallow(selectedAllergens, savedRestrictions.allergens) ||
      !shallow(avoidedFoods, savedRestrictions.avoidedFoods),
  );
  const saving = useAction(async () => {
    await coach.saveRestrictions({ diet, allergens: selectedAllergens, avoidedFoods });
    allowLeaving();
    navigation.goBack();
  });

  function toggleAllergen(toggled: Allergen, isSelected: boolean) {
    setSelectedAllergens(
      allergens.filter((allergen) =>
        allergen === toggled ? isSelected : selectedAllergens.includes(allergen),
      ),
    );
  }

  function validateAvoidedFoods() {
    if (avoidedFoods.length > MAX_AVOIDED_FOODS)
      return t('diet.tooMany', { max: MAX_AVOIDED_FOODS });
    const isTooLong = avoidedFoods.some(({ length }) => length > AVOIDED_FOOD_MAX_LENGTH);
    return isTooLong ? t('diet.tooLong', { max: AVOIDED_FOOD_MAX_LENGTH }) : null;
  }
  const avoidedError = validateAvoidedFoods();

  return (
    <Screen
      gap={space.md}
      header={<PageHeader title={t('diet.title')} />}
      footer={
        <Button
          label={t('common:save')}
          busy={saving.busy}
          disabled={avoidedError !== null}
          onPress={saving.run}
        />
      }
    >
      <Text variant="secondary" color="secondary">
        {t('diet.intro')}
      </Text>
      <View role="radiogroup" aria-label={t('diet.dietHeading')}>
        <ListGroup title={t('diet.dietHeading')}>
          {diets.map((option) => (
            <ListRow
              key={option}
              title={t(`diet.diets.${option}`)}
              selected={option === diet}
              onPress={() => setDiet(option)}
            />
          ))}
        </ListGroup>
      </View>
      <ListGroup title={t('diet.allergensHeading')}>
        {allergens.map((allergen) => (
          <ListRow
            key={allergen}
            title={t(`diet.allergens.${allergen}`)}
            toggle={{
              value: selectedAllergens.includes(allergen),
              onChange: (isSelected) => toggleAllergen(allergen, isSelected),
            }}
          />
        ))}
      </ListGroup>
      <Card>
        <Field
          label={t('diet.avoidedLabel')}
          placeholder={t('diet.avoidedPlaceholder')}
          hint={t('diet.avoidedHint')}
          error={avoidedError}
          value={avoidedText}
          onChangeText={setAvoidedText}
        />
      </Card>
    </Screen>
  );
}
