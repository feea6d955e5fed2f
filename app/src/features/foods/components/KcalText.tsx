import { Text, type TextProps } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';

/** "427 kcal" with the number emphasised. `variant` and `color` apply to the number. */
export function KcalText({
  kcal,
  variant,
  color = 'text',
}: { kcal: number } & Pick<TextProps, 'variant' | 'color'>) {
  const format = useFormat();
  const isHero = variant === 'hero';
  return (
    <Text variant={variant ?? 'secondary'} weight={isHero ? 'bold' : 'semibold'} color={color}>
      {format.number(kcal)}
      <Text variant={isHero ? 'heading' : 'secondary'} weight="regular" color="secondary">
        {'\u00a0kcal'}
      </Text>
    </Text>
  );
}
