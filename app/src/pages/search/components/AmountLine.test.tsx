import { buildPortion } from '@mesura/core/review/testing/fixtures';
import { render, screen } from '@testing-library/react-native';
import { createWrapper } from '../../../../../tests/support/createWrapper';
import { AmountLine } from './AmountLine';

test("shows the macros of the portion's amount", async () => {
  const per100g = { kcal: 379, proteinG: 13, carbsG: 68, fatG: 7 };
  render(<AmountLine portion={{ ...buildPortion('Oats', 200, 379), per100g }} />, {
    wrapper: await createWrapper(),
  });

  expect(screen.getByLabelText(/Protein 26\sg, Carbs 136\sg, Fat 14\sg/)).toBeOnTheScreen();
});
