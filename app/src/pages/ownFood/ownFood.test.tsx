import { screen, waitFor } from '@testing-library/react-native';
import { renderRoute } from '../../../../tests/support/renderRoute';
import { openTestRuntime } from '../../../../tests/support/runtime';

const GOLDFISH_BARCODE = '014100085478';
const NUTRIENTS = { kcal: 280, proteinG: 4, carbsG: 35, fatG: 14 };

async function renderEditor(units, routeName, params) {
  const { runtime } = await openTestRuntime({ person: { units } });
  renderRoute(runtime, routeName, params);
  await waitFor(() => expect(runtime.queryClient.isFetching()).toBe(0));
}

const findSelectedBasis = () => screen.findByRole('radio', { name: /^Per /, checked: true });

test('a product opens with its values per 100 g, also in imperial units', async () => {
  await renderEditor('imperial', 'OwnFood', { barcode: GOLDFISH_BARCODE });
  expect(await findSelectedBasis()).toHaveAccessibleName('Per 100 g');
});

test('a weighed label opens with its values per 100 g, also in imperial units', async () => {
  const label = { name: 'Cake', servingG: 80, per100g: NUTRIENTS };
  await renderEditor('imperial', 'CreateFood', { label });
  expect(await findSelectedBasis()).toHaveAccessibleName('Per 100 g');
});

test('an unweighed label opens with its values per serving', async () => {
  const label = { name: 'Cake', servingG: null, perServing: NUTRIENTS };
  await renderEditor('metric', 'CreateFood', { label });
  expect(await findSelectedBasis()).toHaveAccessibleName('Per serving');
});
