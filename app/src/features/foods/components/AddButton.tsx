import { StyleSheet } from 'react-native';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { layout } from '@/styles/layout';
import { size } from '@/styles/tokens';
import { AddMark } from './AddMark';

type AddButtonProps = Omit<TouchableProps, 'children' | 'style'> & { isChecked?: boolean };

/** An AddMark with a 44 pt touch target that occupies only the mark's width in a row. */
export function AddButton({ isChecked, ...props }: AddButtonProps) {
  return (
    <Touchable {...props} style={[layout.centre, styles.target]}>
      <AddMark isChecked={isChecked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: size.touch, height: size.touch, marginHorizontal: -6 },
});
