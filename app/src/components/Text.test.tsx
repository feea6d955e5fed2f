import { render, screen } from '@testing-library/react-native';
import { createWrapper } from '../../../tests/support/createWrapper';
import { LimitedFontScale, Text } from './Text';

test('body text scales up to 200%', async () => {
  render(<Text>Oats</Text>, { wrapper: await createWrapper() });
  expect(screen.getByText('Oats').props.maxFontSizeMultiplier).toBe(2);
});

test('text inside LimitedFontScale scales up to 130%', async () => {
  render(
    <LimitedFontScale>
      <Text>Oats</Text>
    </LimitedFontScale>,
    { wrapper: await createWrapper() },
  );
  expect(screen.getByText('Oats').props.maxFontSizeMultiplier).toBe(1.3);
});
