import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { TemporaryPhoto } from '@/features/camera/components/TemporaryPhoto';
import type { ScanDraft } from '@/features/scan/drafts/draft';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';

const THUMBNAIL_SIZE = 48;

/** The photos collected for one scan. Pressing one removes it. */
export function PhotoTray({ draft, onSubmit }: { draft: ScanDraft; onSubmit: () => unknown }) {
  const { t } = useTranslation('scan');
  const styles = useStyles();
  const { drafts } = useRuntime().scan;
  const removePhoto = useAction((index: number) => drafts.removePhoto(draft.id, index));

  return (
    <View style={[layout.wrap, styles.tray]}>
      {draft.photoUris.map((uri, index) => (
        <Touchable
          key={uri}
          aria-label={t('photos.remove', { number: index + 1 })}
          onPress={() => removePhoto.run(index)}
          style={styles.thumbnail}
        >
          <TemporaryPhoto uri={uri} />
          <View style={styles.badge}>
            <Icon icon={X} size={14} color="white" />
          </View>
        </Touchable>
      ))}
      <Button
        label={t('photos.submit', { count: draft.photoUris.length })}
        size="medium"
        onPress={onSubmit}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tray: { alignSelf: 'stretch', justifyContent: 'center', rowGap: space.sm },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.white,
    borderRadius: radius.tile,
  },
  badge: {
    alignSelf: 'flex-end',
    padding: space.xs,
    borderBottomLeftRadius: radius.tile,
    backgroundColor: colors.photoScrim,
  },
}));
