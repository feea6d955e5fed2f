import { useQuery } from '@tanstack/react-query';
import { Linking, Platform } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '@/runtime/context';
import { apiUrl, devApi } from '../devApi';
import { Action, Actions, Note, Section } from '../panel/parts';
import { cameraFeed, getPlateFrameUrl } from './cameraFeed';
import { ReplaySection } from './ReplaySection';

type Plate = { id: string; name: string };

const fetchPanelState = async () => ({
  ...(await devApi<{ plates: Plate[]; modes: string[]; mode: string }>('/plates')),
  ...(await devApi<{ scripted: boolean }>('/model')),
  ...(await devApi<{ photoIds: string[] }>('/replay')),
});

function CameraFeedControls({ plates }: { plates: Plate[] }) {
  const { events } = useRuntime();
  const { imageUrl, isDenied } = useStore(cameraFeed);
  const sources = [
    ...plates.map(({ id, name }) => ({ label: name, url: getPlateFrameUrl(id) })),
    { label: 'Webcam', url: null },
  ];

  function togglePermission() {
    cameraFeed.setState({ isDenied: !isDenied });
    // Simulates the return from the system settings.
    events.emit('foreground');
  }

  return (
    <>
      <Note>What the camera sees. After switching to or from the webcam, reopen the camera.</Note>
      <Actions>
        {sources.map(({ label, url }) => (
          <Action
            key={label}
            label={label}
            selected={url === imageUrl}
            onPress={() => cameraFeed.setState({ imageUrl: url })}
          />
        ))}
        <Action label={isDenied ? 'Allow camera' : 'Deny camera'} onPress={togglePermission} />
      </Actions>
    </>
  );
}

export function PlatesSection() {
  const { data, refetch } = useQuery({ queryKey: ['remote', 'plates'], queryFn: fetchPanelState });
  if (!data) return null;

  return (
    <>
      <Section title="Photo scans">
        {Platform.OS === 'web' && <CameraFeedControls plates={data.plates} />}
        <Note>Download a plate, then pick it under Gallery.</Note>
        <Actions>
          {data.plates.map(({ id }) => (
            <Action
              key={id}
              label={`${id}.jpg`}
              onPress={() => Linking.openURL(`${apiUrl}/dev/plates/${id}/download`)}
            />
          ))}
        </Actions>
        {data.scripted ? (
          <>
            <Note>
              The model is scripted. Try the note “180 g rice, half is mine”, or on the bowl the
              fixes “that’s turkey, and there’s no cheese”, “I left the corn” and, once it is
              weighed, “plus a banana”. Its mode applies to every AI request:
            </Note>
            <Actions>
              {data.modes.map((mode) => (
                <Action
                  key={mode}
                  label={mode}
                  selected={mode === data.mode}
                  onPress={() => devApi('/plates/model-mode', { mode }).then(() => refetch())}
                />
              ))}
            </Actions>
          </>
        ) : (
          <Note>Scans go to the model at AI_BASE_URL.</Note>
        )}
      </Section>
      <ReplaySection photoIds={data.photoIds} />
    </>
  );
}
