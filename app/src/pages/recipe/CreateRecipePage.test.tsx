import { createIdea } from '@mesura/core/ideas/testing/createIdea';
import { summarizeReview } from '@mesura/core/review/summary';
import { buildReview, buildScanItem } from '@mesura/core/review/testing/fixtures';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen, userEvent } from '@testing-library/react-native';
import { SaveRecipeButton } from '@/features/foods/components/SaveRecipeButton';
import { createRuntimeWrapper } from '../../../../tests/support/createWrapper';
import { openTestRuntime } from '../../../../tests/support/runtime';
import { CreateRecipePage } from '.';

const Stack = createNativeStackNavigator();

const findText = (text) => screen.findByText(text, {}, { timeout: 20_000 });

test.each([
  ['an idea', createIdea('Bowl').ingredients],
  ['an unsaved scan', summarizeReview(buildReview([buildScanItem('Chili', 900, 120)])).servedItems],
])('saves the foods of %s as a recipe', async (_, ingredients) => {
  const { runtime } = await openTestRuntime();
  const SourcePage = () => (
    <SaveRecipeButton name="Bowl" ingredients={ingredients} servingCount={2} onOpen={jest.fn()} />
  );
  render(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Source" component={SourcePage} />
        <Stack.Screen name="CreateRecipe" component={CreateRecipePage} />
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper: createRuntimeWrapper(runtime) },
  );
  await userEvent.press(screen.getByText('Save as recipe'));
  await userEvent.press(await findText('Save recipe'));
  await findText('Save as recipe');

  const expectedIngredients = ingredients.map(({ name, grams }) => ({ name, grams }));
  expect(await runtime.foods.all()).toMatchObject([
    { name: 'Bowl', recipe: { servingCount: 2, ingredients: expectedIngredients } },
  ]);
});
