import { render } from '@testing-library/react-native';
import { setErrorLog } from '@/errors/logError';
import { createWrapper } from '../../../tests/support/createWrapper';
import { CrashBoundary } from './CrashBoundary';

const ERROR = new TypeError('Failed');

function ThrowingComponent() {
  throw ERROR;
}

test('a render error is logged', async () => {
  const wrapper = await createWrapper();
  const errorLog = { record: jest.fn() };
  setErrorLog(errorLog);
  // React prints every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  render(
    <CrashBoundary>
      <ThrowingComponent />
    </CrashBoundary>,
    { wrapper },
  );
  expect(errorLog.record).toHaveBeenCalledWith('crash.render', ERROR);
});
