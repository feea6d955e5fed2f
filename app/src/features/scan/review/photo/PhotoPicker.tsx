import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Touchable } from '@/components/Touchable';
import { TemporaryPhoto } from '@/features/camera/components/TemporaryPhoto';
import { makeStyles } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';

interface PhotoPickerProps {
  photoUris: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Thumbnails between the header's buttons. */
export function PhotoPicker({ photoUris, selectedIndex, onSelect }: PhotoPickerProps) {
  const { t } = useTranslation('review');
  const styles = useStyles();
  const marginTop = useSafeAreaInsets().top + space.xs;
  return (
    <View role="radiogroup" aria-label={t('photos.title')} style={[styles.strip, { marginTop }]}>
      {photoUris.map((uri, index) => (
        <Touchable
          key={index}
          role="radio"
          aria-label={t('photos.numbered', { number: index + 1 })}
          aria-checked={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={styles.target}
        >
          <View style={[styles.thumbnail, index === selectedIndex && styles.selected]}>
            <TemporaryPhoto uri={uri} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    alignSelf: 'center',
    borderRadius: radius.inset,
    backgroundColor: colors.glass,
  },
  target: { width: size.touch, height: size.touch, padding: space.xs },
  thumbnail: { flex: 1, overflow: 'hidden', borderRadius: radius.inset - space.xs },
  selected: { boxShadow: `0 0 0 2px ${colors.white}` },
}));
