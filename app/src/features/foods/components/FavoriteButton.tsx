import type { Portion } from '@mesura/core/diary/portion';
import { getVariantKey } from '@mesura/core/diary/recents';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/Touchable';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { useTheme } from '@/styles/theme';
import { size } from '@/styles/tokens';
import { useFavorites } from '../hooks';

export function FavoriteButton({ portion }: { portion: Portion }) {
  const { t } = useTranslation('search');
  const { foods } = useRuntime();
  const { colors, tones } = useTheme();
  const key = getVariantKey(portion);
  const isFavorite = useFavorites().data?.some((favorite) => getVariantKey(favorite) === key);
  const toggleFavorite = useAction(() => foods.setFavorite(portion, !isFavorite));

  return (
    <Touchable
      aria-label={t(isFavorite ? 'favorite.remove' : 'favorite.add', { name: portion.name })}
      onPress={toggleFavorite.run}
      style={[layout.centre, styles.target]}
    >
      <Star
        aria-hidden
        size={20}
        color={isFavorite ? tones.carbs.text : colors.secondary}
        fill={isFavorite ? tones.gold.tint : 'none'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { width: size.touch, height: size.touch } });
