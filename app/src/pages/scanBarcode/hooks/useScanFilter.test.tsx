import { renderHook } from '@testing-library/react-native';
import { RuntimeContext } from '@/runtime/context';
import { RESCAN_COOLDOWN_MS, useScanFilter } from './useScanFilter';

const BARCODE = '042100005264';
const OTHER_BARCODE = '96385074';

async function renderFilter({ isPaused = false } = {}) {
  const clock = { now: jest.fn(() => 0) };
  const onBarcode = jest.fn();
  const { result } = await renderHook(() => useScanFilter(onBarcode, isPaused), {
    wrapper: ({ children }) => <RuntimeContext value={{ clock }}>{children}</RuntimeContext>,
  });
  return { ...result.current, clock, onBarcode };
}

test.each([
  ['12-digit UPC-A', '042100005264'],
  ['UPC-A padded to EAN-13', '0042100005264'],
  ['8-digit UPC-E', '04252614'],
])('reports %s as the same key', async (_, scannedText) => {
  const { handleScan, onBarcode } = await renderFilter();
  handleScan(scannedText);
  expect(onBarcode).toHaveBeenCalledWith(BARCODE);
});

test('ignores a result with an invalid check digit', async () => {
  const { handleScan, onBarcode } = await renderFilter();
  handleScan('042100005265');
  expect(onBarcode).not.toHaveBeenCalled();
});

test('ignores results while paused', async () => {
  const { handleScan, onBarcode } = await renderFilter({ isPaused: true });
  handleScan(BARCODE);
  expect(onBarcode).not.toHaveBeenCalled();
});

test.each([
  ['ignores the dismissed barcode during the cooldown', BARCODE, RESCAN_COOLDOWN_MS - 1, 0],
  ['reports the dismissed barcode after the cooldown', BARCODE, RESCAN_COOLDOWN_MS, 1],
  ['reports another barcode during the cooldown', OTHER_BARCODE, 0, 1],
])('%s', async (_, scannedText, elapsedMs, expectedCallCount) => {
  const { clock, handleScan, onBarcode, startCooldown } = await renderFilter();
  startCooldown(BARCODE);
  clock.now.mockReturnValue(elapsedMs);
  handleScan(scannedText);
  expect(onBarcode).toHaveBeenCalledTimes(expectedCallCount);
});
