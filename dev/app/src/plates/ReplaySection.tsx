import { Image, Linking, Platform, Pressable, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { apiUrl } from '../devApi';
import { Actions, Note, panelColors, Section } from '../panel/parts';
import { cameraFeed } from './cameraFeed';

const HAS_SAMPLE_CAMERA = Platform.OS === 'web';

function ReplayPhoto({ id }: { id: string }) {
  const imageUrl = `${apiUrl}/dev/replay/photos/${encodeURIComponent(id)}`;
  const isSelected = useStore(cameraFeed, (feed) => feed.imageUrl === imageUrl);

  function selectPhoto() {
    if (HAS_SAMPLE_CAMERA) cameraFeed.setState({ imageUrl });
    else void Linking.openURL(imageUrl);
  }

  return (
    <Pressable
      role="button"
      aria-label={id}
      onPress={selectPhoto}
      style={({ pressed }) => [styles.frame, (isSelected || pressed) && styles.selected]}
    >
      <Image source={{ uri: imageUrl }} style={styles.thumbnail} />
    </Pressable>
  );
}

export function ReplaySection({ photoIds }: { photoIds: string[] }) {
  return (
    <Section title="Recorded replies">
      {photoIds.length === 0 ? (
        <Note>To scan real photos, run npm run dev -- --replay with a recording’s directory.</Note>
      ) : (
        <>
          <Note>
            {HAS_SAMPLE_CAMERA
              ? 'Choose what the camera sees.'
              : 'Download a photo, then pick it under Gallery.'}{' '}
            Its scan gets the recorded reply. Unless it was recorded too, a note is ignored and a
            fix is scripted.
          </Note>
          <Actions>
            {photoIds.map((id) => (
              <ReplayPhoto key={id} id={id} />
            ))}
          </Actions>
        </>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 3, borderRadius: 8, borderColor: 'transparent', overflow: 'hidden' },
  selected: { borderColor: panelColors.accent },
  thumbnail: { width: 52, height: 44 },
});
