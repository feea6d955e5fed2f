import { MAX_SCAN_PHOTOS } from '@mesura/core/recognition/limits';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRequireAiConsent } from '@/features/consent/useRequireAiConsent';
import { PhotoCamera } from '@/features/scan/components/PhotoCamera';
import { useDraft, useSubmitDraft } from '@/features/scan/drafts/hooks';
import type { CapturedPhoto } from '@/features/scan/photos';
import { useFallbackActions } from '@/features/scan/useFallbackActions';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import type { PageProps } from '@/navigation/params';
import { useOnline, useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import { CameraOption } from './components/CameraOption';
import { MealScanHeader } from './components/MealScanHeader';
import { NoteButton } from './components/NoteButton';
import { OfflineView } from './components/OfflineView';
import { PhotoTray } from './components/PhotoTray';

export function ScanPhotoPage({ route: { params } }: PageProps<'ScanPhoto'>) {
  const { t } = useTranslation('scan');
  const { drafts } = useRuntime().scan;
  const placement = { date: params.date, slot: params.slot };
  const isOnline = useOnline();
  const requireAiConsent = useRequireAiConsent();
  const submitDraft = useSubmitDraft();
  const { manualAction } = useFallbackActions(placement);
  const [note, setNote] = useState(params.text ?? '');
  const [draftId, setDraftId] = useState(params.draftId);
  const [isMultiPhoto, setMultiPhoto] = useState(!!params.draftId);
  const [isDeferred, setDeferred] = useState(false);
  const draft = useDraft(draftId);
  const allowLeave = useLeaveGuard(!draft && note.trim() !== '');

  function changeNote(text: string) {
    setNote(text);
    if (draft) drafts.setNote(draft.id, text);
  }

  async function storePhotos(photos: CapturedPhoto[]) {
    if (draft) return drafts.addPhotos(draft.id, photos);
    const id = await drafts.createDraft({ target: params, text: note, photos });
    if (isMultiPhoto) return setDraftId(id);
    allowLeave();
    submitDraft(id);
  }

  // Consent may have been revoked since the draft's photos were taken.
  async function submitPhotos(id: string) {
    if (await requireAiConsent()) submitDraft(id);
  }

  if (!isOnline && !isDeferred && !draft) {
    return <OfflineView placement={placement} onDefer={() => setDeferred(true)} />;
  }

  return (
    <PhotoCamera
      header={<MealScanHeader placement={placement} />}
      hint={t(draft ? 'photos.hint' : 'camera.hint')}
      manualAction={manualAction}
      maxPhotoCount={MAX_SCAN_PHOTOS - (draft?.photoUris.length ?? 0)}
      onPhotos={storePhotos}
      tray={draft && <PhotoTray draft={draft} onSubmit={() => submitPhotos(draft.id)} />}
    >
      <View style={[layout.wrap, styles.options]}>
        <NoteButton note={note} onChange={changeNote} />
        {!draft && (
          <CameraOption
            role="switch"
            aria-checked={isMultiPhoto}
            icon={Images}
            label={t('photos.several')}
            onPress={() => setMultiPhoto(!isMultiPhoto)}
          />
        )}
      </View>
    </PhotoCamera>
  );
}

const styles = StyleSheet.create({
  options: { alignSelf: 'stretch', justifyContent: 'center', marginBottom: space.sm },
});
