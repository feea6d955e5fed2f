import type { Portion } from '@mesura/core/diary/portion';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PageHeader } from '@/components/PageHeader';
import { LoggingHeader } from '@/features/diary/components/LoggingHeader';
import { useLogFeedback } from '@/features/diary/hooks';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import type { PageProps } from '@/navigation/params';
import { returnResult, useRequestResult } from '@/navigation/routeResults';
import { useRuntime } from '@/runtime/context';
import { FoodSearch } from './components/FoodSearch';
import { useSelection } from './hooks/useSelection';

/** Logs the selected foods. */
export function SearchPage({ route }: PageProps<'Search'>) {
  const { date } = route.params;
  const { t } = useTranslation('search');
  const { diary } = useRuntime();
  const { returnToToday } = useLogFeedback();
  const [slot, setSlot] = useState(route.params.slot);
  const selection = useSelection();
  const allowLeaving = useLeaveGuard(!selection.isEmpty);
  const createRecipe = useRequestResult('CreateRecipe');

  async function replaceWithRecipe(ingredients: Portion[]) {
    const serving = await createRecipe({ ingredients });
    if (!serving) return;
    selection.items.forEach(({ key }) => selection.removeFood(key));
    selection.addFood(serving);
  }

  async function logPortions(items: Portion[]) {
    const change = await diary.log({ date, slot, source: 'recent', items });
    allowLeaving();
    await returnToToday(change);
  }

  return (
    <FoodSearch
      header={<LoggingHeader title={t('title')} date={date} slot={slot} onSlotChange={setSlot} />}
      selection={selection}
      onSubmit={logPortions}
      onSaveRecipe={replaceWithRecipe}
    />
  );
}

/** Returns the selected foods to the caller of `usePickFoods` without logging them. */
export function PickFoodPage({ navigation, route }: PageProps<'PickFood'>) {
  const { query, single } = route.params;
  const { t } = useTranslation('search');
  const selection = useSelection();
  const allowLeaving = useLeaveGuard(!selection.isEmpty);

  function returnPortions(portions: Portion[]) {
    returnResult(route, portions);
    allowLeaving();
    navigation.goBack();
  }

  return (
    <FoodSearch
      header={<PageHeader title={t('title')} />}
      initialQuery={query}
      selection={selection}
      onSubmit={returnPortions}
      isSingleChoice={single}
    />
  );
}
