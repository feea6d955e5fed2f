import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Text } from './Text';

function getLineHeight(props) {
  render(
    <Text variant="display" {...props}>
      303
    </Text>,
  );
  return StyleSheet.flatten(screen.getByText('303').props.style).lineHeight;
}

test("applies the variant's lineHeight by default", () => {
  expect(getLineHeight({})).toBe(34);
});

test('omits lineHeight when adjustsFontSizeToFit is set', () => {
  expect(getLineHeight({ adjustsFontSizeToFit: true })).toBeUndefined();
});
