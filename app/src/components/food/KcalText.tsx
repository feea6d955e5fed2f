import { useFormat } from '@/hooks/useFormat';
import { Text, type TextProps } from '../Text';

/** "427 kcal" with the number emphasised. `variant` and `color` apply to the number. */
export function KcalText({
  kcal,
  variant,
  color = 'text',
}: { kcal: number } & Pick<TextProps, 'variant' | 'color'>) {
  const format = useFormat();
  return (
    <Text variant={variant ?? 'secondary'} weight="semibold" color={color}>
      {format.number(kcal)}
      <Text variant="secondary" color="secondary">
        {'\u00a0kcal'}
      </Text>
    </Text>
  );
}
