import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackButton } from '@/hooks/useBackButton';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import { CameraHeader } from './CameraHeader';
import { CameraHint } from './CameraHint';
import { CameraLayout } from './CameraLayout';
import { ScanLine } from './ScanLine';
import { BlurredPhoto, TemporaryPhoto } from './TemporaryPhoto';
import { Viewfinder } from './Viewfinder';

interface ScanningViewProps {
  photoUri?: string;
  title: string;
  message: string;
  onCancel: () => void;
}

/** The cancellable progress page of an AI request. */
export function ScanningView({ photoUri, title, message, onCancel }: ScanningViewProps) {
  const { t } = useTranslation(['scan', 'common']);
  useAnnouncement(title);
  useBackButton(true, onCancel);

  return (
    <CameraLayout
      background={!!photoUri && <BlurredPhoto uri={photoUri} />}
      header={<CameraHeader />}
    >
      <Viewfinder isFilled={!photoUri}>
        {!!photoUri && <TemporaryPhoto uri={photoUri} />}
        <ScanLine />
      </Viewfinder>
      <View style={[layout.centre, layout.stack]}>
        <Spinner size={36} label={title} />
        <Text role="heading" variant="title" color="white" align="center">
          {title}
        </Text>
        <Text color="onForest" align="center">
          {message}
        </Text>
      </View>
      <CameraHint icon={ShieldCheck} text={t('progress.photoDiscarded')} />
      <Button label={t('common:cancel')} variant="glass" onPress={onCancel} style={styles.cancel} />
    </CameraLayout>
  );
}

const styles = StyleSheet.create({ cancel: { minWidth: 160, marginVertical: space.md } });
