import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Picture, type PictureName } from '@/components/Picture';
import { Ring } from '@/components/Ring';
import { Text } from '@/components/Text';
import { layout } from '@/styles/layout';
import type { Tone } from '@/styles/theme';
import { space } from '@/styles/tokens';

const MAX_LABEL_FONT_SCALE = 1.1;

export interface RingReading {
  progress: number;
  tone: Tone;
  /** Shown above `value`. A reading has a picture or a title. */
  picture?: PictureName;
  title?: string;
  value?: string;
  caption: string;
  /** Shown below the ring. */
  detail: string;
}

export function HeroRing({ progress, tone, picture, title, value, caption, detail }: RingReading) {
  const { t } = useTranslation('fasting');
  const labelProps = { align: 'center', maxFontSizeMultiplier: MAX_LABEL_FONT_SCALE } as const;
  return (
    <View style={[layout.centre, layout.stack]}>
      <Ring
        size={178}
        stroke={13}
        tone={tone}
        trackColor="glassLight"
        progress={progress}
        label={t('timer.label')}
        valueText={[title, value, caption].filter(Boolean).join(', ')}
      >
        {picture && <Picture name={picture} size={40} />}
        {!!title && (
          <Text variant="caption" color="onForest" {...labelProps}>
            {title}
          </Text>
        )}
        {!!value && (
          <Text variant="display" color="white" tabular={!!title} {...labelProps}>
            {value}
          </Text>
        )}
        <Text
          variant={value ? 'caption' : 'heading'}
          color={value ? 'onForest' : 'white'}
          style={{ paddingHorizontal: space.sm }}
          {...labelProps}
        >
          {caption}
        </Text>
      </Ring>
      <Text variant="secondary" color="onForest" align="center">
        {detail}
      </Text>
    </View>
  );
}
