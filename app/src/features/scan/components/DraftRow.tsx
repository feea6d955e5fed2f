import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { TemporaryPhoto } from '@/features/camera/components/TemporaryPhoto';
import { usePlacementText } from '@/features/diary/usePlacementText';
import { useIsLargeText } from '@/hooks/useDisplaySize';
import { joinUnits } from '@/locales/format/joinUnits';
import { useNavigator } from '@/navigation/useNavigator';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';
import type { ScanDraft } from '../drafts/draft';
import { useDraft } from '../drafts/hooks';
import { useDraftSummary } from '../drafts/useDraftSummary';

function DraftCard({ draft, showsPlacement }: { draft: ScanDraft; showsPlacement?: boolean }) {
  const { t } = useTranslation('scan');
  const styles = useStyles();
  const navigation = useNavigator();
  const formatPlacement = usePlacementText();
  const isLargeText = useIsLargeText();
  const { title, detail } = useDraftSummary(draft);
  const {
    id,
    placement,
    status,
    photoUris: [photoUri],
  } = draft;
  const captions = showsPlacement ? [formatPlacement(placement), detail] : [detail];

  function openDraft() {
    if (status === 'collecting' && photoUri)
      navigation.navigate('ScanPhoto', { ...placement, text: draft.text, draftId: id });
    else navigation.navigate('ScanDraft', { id });
  }

  return (
    <Touchable aria-label={[title, ...captions].join(', ')} onPress={openDraft} style={styles.row}>
      <View style={[layout.centre, styles.thumbnail]}>
        {photoUri ? (
          <TemporaryPhoto uri={photoUri} />
        ) : (
          <Icon icon={ScanSearch} size={20} color="green" />
        )}
      </View>
      <View style={layout.fill}>
        <Text weight="semibold">{title}</Text>
        {captions.map((caption) => (
          <Text key={caption} variant="caption" color="secondary" numberOfLines={2}>
            {joinUnits(caption)}
          </Text>
        ))}
      </View>
      {status === 'scanning' && <Spinner size={20} label={title} />}
      {status !== 'scanning' && !isLargeText && (
        <View style={[styles.action, status === 'ready' && styles.primaryAction]}>
          <Text
            variant="secondary"
            weight="semibold"
            color={status === 'ready' ? 'onPrimary' : 'green'}
          >
            {t(status === 'ready' ? 'draft.review' : 'draft.open')}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

/** An unsaved scan in the diary. */
export function DraftRow({ id, showsPlacement }: { id: string; showsPlacement?: boolean }) {
  const draft = useDraft(id);
  return draft && <DraftCard draft={draft} showsPlacement={showsPlacement} />;
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginBottom: space.sm,
    padding: space.sm,
    borderRadius: radius.inset,
    backgroundColor: colors.greenTint,
  },
  thumbnail: {
    width: size.touch,
    height: size.touch,
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.card,
  },
  action: {
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  primaryAction: { backgroundColor: colors.primary },
}));
