import { rice } from '@mesura/core/diary/testing/foods';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Button } from 'react-native';
import { returnResult } from '@/navigation/routeResults';
import { createRuntimeWrapper } from '../../../../tests/support/createWrapper';
import { openTestRuntime } from '../../../../tests/support/runtime';
import { SearchPage } from '.';

const Stack = createNativeStackNavigator();
const WAIT_OPTIONS = { timeout: 20_000 };

const PaywallStub = ({ navigation }) => (
  <Button title="Close Paywall" onPress={navigation.goBack} />
);

function BarcodeStub({ navigation, route }) {
  function returnProduct() {
    returnResult(route, { ...rice, name: 'Scanned rice' });
    navigation.goBack();
  }
  return <Button title="Return product" onPress={returnProduct} />;
}

const findText = (text) => screen.findByText(text, {}, WAIT_OPTIONS);

async function pressText(text) {
  await userEvent.press(await findText(text));
}

async function renderSearch() {
  const { runtime } = await openTestRuntime();
  await runtime.consent.grant();
  const isPro = jest.spyOn(runtime.subscription, 'isPro');
  const estimateFoods = jest.spyOn(runtime.scan, 'estimateFoods');
  const params = { date: '2027-01-07', slot: 'lunch' };
  render(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Search" component={SearchPage} initialParams={params} />
        <Stack.Screen name="Paywall" component={PaywallStub} />
        <Stack.Screen name="PickBarcode" component={BarcodeStub} />
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper: createRuntimeWrapper(runtime) },
  );
  fireEvent.changeText(screen.getByLabelText('Search foods'), 'zzqxw');
  await findText('Estimate it');
  return { isPro, estimateFoods };
}

test('a scanned product joins the selection', async () => {
  await renderSearch();
  await userEvent.press(screen.getByLabelText('Scan a barcode'));
  await pressText('Return product');
  expect(await findText('Scanned rice')).toBeTruthy();
});

test('closing the Paywall without a purchase requests no estimate', async () => {
  const { estimateFoods } = await renderSearch();
  await pressText('Estimate it');
  await pressText('Close Paywall');
  await waitFor(() => expect(screen.getByText('Estimate it')).toBeEnabled(), WAIT_OPTIONS);
  expect(estimateFoods).not.toHaveBeenCalled();
});

test('a purchase on the Paywall continues to the estimate', async () => {
  const { isPro, estimateFoods } = await renderSearch();
  estimateFoods.mockResolvedValue({ ok: true, value: [rice] });
  await pressText('Estimate it');
  await findText('Close Paywall');
  isPro.mockReturnValue(true);
  await pressText('Close Paywall');
  expect(await screen.findByRole('checkbox', { checked: true }, WAIT_OPTIONS)).toBeTruthy();
});

test('identical foods in an estimate are selected with the sum of their amounts', async () => {
  const { isPro, estimateFoods } = await renderSearch();
  const portion = { ...rice, grams: 100, per100g: { ...rice.per100g, kcal: 130 } };
  isPro.mockReturnValue(true);
  estimateFoods.mockResolvedValue({ ok: true, value: [portion, { ...portion, grams: 50 }] });
  await pressText('Estimate it');
  expect(await findText(/^Add · 195.kcal$/)).toBeTruthy();
});

test('a failed estimate shows its cause', async () => {
  const { isPro, estimateFoods } = await renderSearch();
  isPro.mockReturnValue(true);
  estimateFoods.mockResolvedValue({ ok: false, failure: { kind: 'unavailable' } });
  await pressText('Estimate it');
  expect(await findText(/isn't available right now/)).toBeTruthy();
});
