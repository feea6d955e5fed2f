import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';
import { CameraHeader, CameraTitle } from '@/features/camera/components/CameraHeader';
import { ScanningView } from '@/features/camera/components/ScanningView';
import { PhotoCamera } from '@/features/scan/components/PhotoCamera';
import { ScanFailureView } from '@/features/scan/components/ScanFailureView';
import type { PageProps } from '@/navigation/params';
import { getLabelErrorCode, useLabelScan } from './hooks/useLabelScan';

export function ScanLabelPage({ navigation, route }: PageProps<'ScanLabel'>) {
  const { t } = useTranslation(['barcode', 'scan']);
  const flow = useLabelScan(route);
  const { state } = flow;
  const manualAction = {
    label: t('label.typeValues'),
    icon: PencilLine,
    onPress: navigation.goBack,
  };

  switch (state.stage) {
    case 'input':
      return (
        <PhotoCamera
          header={
            <CameraHeader>
              <CameraTitle title={t('label.title')} />
            </CameraHeader>
          }
          hint={t('label.hint')}
          privacyNote={t('scan:progress.photoDiscarded')}
          isCloseUp
          manualAction={manualAction}
          onPhotos={([photo]) => flow.submitPhoto(photo.uri)}
        />
      );
    case 'failed':
      return (
        <ScanFailureView
          flow={flow}
          allowance="labels"
          failure={state.failure}
          source={{ kind: 'photo', uri: state.request?.uri }}
          manualAction={manualAction}
          messages={{
            unrecognized: t('label.failed'),
            hint: t(`label.errors.${getLabelErrorCode(state.failure)}`),
            offline: t('label.offline'),
          }}
        />
      );
    case 'recognizing':
    case 'review':
      return (
        <ScanningView
          photoUri={state.request?.uri}
          title={t('label.progressTitle')}
          message={t('label.progressMessage')}
          onCancel={flow.retake}
        />
      );
  }
}
