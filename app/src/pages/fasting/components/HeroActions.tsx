import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/Button';
import { useIsNarrowWindow } from '@/hooks/useDisplaySize';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

interface HeroActionsProps {
  secondary: ButtonProps;
  primary: ButtonProps;
}

/** Two buttons that share a row, or take one each if their labels do not fit. */
export function HeroActions({ secondary, primary }: HeroActionsProps) {
  const icon = useIsNarrowWindow() ? undefined : primary.icon;
  return (
    <View style={[layout.wrap, layout.stack]}>
      <Button {...secondary} variant="glass" size="small" style={styles.button} />
      <Button {...primary} icon={icon} variant="accent" size="small" style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '48%', paddingHorizontal: space.sm },
});
