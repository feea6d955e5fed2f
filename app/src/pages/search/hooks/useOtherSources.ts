import { removeQueryAmount } from '@mesura/core/catalogue/queryAmount';
import type { Portion } from '@mesura/core/diary/portion';
import { buildSearchResult } from '@mesura/core/diary/searchResult';
import { capitalise } from '@mesura/core/text';
import { Keyboard } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useRequestResult } from '@/navigation/routeResults';

/** Actions that get a food from another page. Search stays mounted, so its selection is kept. */
export function useOtherSources(query: string, onFood: (portion: Portion) => unknown) {
  const { units } = useFormat();
  const requestProduct = useRequestResult('PickBarcode');
  const requestNewFood = useRequestResult('CreateFood');
  const requestLabel = useRequestResult('ScanLabel');
  const requestRecipe = useRequestResult('CreateRecipe');
  const name = capitalise(removeQueryAmount(query));

  async function addRequestedFood(requestFood: () => Promise<Portion | undefined>) {
    Keyboard.dismiss();
    const portion = await requestFood();
    if (portion) onFood(buildSearchResult(portion, { unitSystem: units }).portion);
  }

  async function requestFoodFromLabel() {
    const label = await requestLabel();
    return label && requestNewFood({ name, label });
  }

  return {
    scanBarcode: useAction(() => addRequestedFood(requestProduct)).run,
    createRecipe: useAction(() => addRequestedFood(() => requestRecipe({ name }))).run,
    scanLabel: useAction(() => addRequestedFood(requestFoodFromLabel)).run,
    typeFood: useAction(() => addRequestedFood(() => requestNewFood({ name }))).run,
  };
}
