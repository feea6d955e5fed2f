import { useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { devApi } from '../devApi';
import { Action, Actions, Note, Section } from '../panel/parts';
import { cameraFeed } from '../plates/cameraFeed';
import { renderBarcodeFrame } from './renderBarcodeFrame';

type CameraFrame = { title: string; svg: string };

const SAMPLE_BARCODES = [
  { title: 'Cereal', barcode: '016000275263', packageColor: '#a8741a' },
  { title: 'Drink', barcode: '5449000000996', packageColor: '#8f2226' },
  // GS1 reserves the prefix 20 for in-store codes, so no imported product has this one.
  { title: 'Unknown product', barcode: '2000000012346', packageColor: '#224e78' },
];

const fetchLabelFrames = () => devApi<CameraFrame[]>('/labels');

function FrameAction({ title, svg }: CameraFrame) {
  const imageUrl = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  const isSelected = useStore(cameraFeed, (feed) => feed.imageUrl === imageUrl);
  return (
    <Action label={title} selected={isSelected} onPress={() => cameraFeed.setState({ imageUrl })} />
  );
}

function CameraFrames() {
  const { data: labelFrames = [] } = useQuery({
    queryKey: ['remote', 'labelFrames'],
    queryFn: fetchLabelFrames,
  });
  return (
    <>
      <Note>Show one to the camera, then open + and Barcode:</Note>
      <Actions>
        {SAMPLE_BARCODES.map(({ title, barcode, packageColor }) => (
          <FrameAction key={title} title={title} svg={renderBarcodeFrame(barcode, packageColor)} />
        ))}
      </Actions>
      <Note>
        Nutrition labels, for the unknown product’s form. The scripted model reads only these:
      </Note>
      <Actions>
        {labelFrames.map((frame) => (
          <FrameAction key={frame.title} {...frame} />
        ))}
      </Actions>
    </>
  );
}

export function BarcodesSection() {
  return (
    <Section title="Barcodes">
      <Note>{SAMPLE_BARCODES.map(({ title, barcode }) => `${title}: ${barcode}`).join('\n')}</Note>
      {Platform.OS === 'web' && <CameraFrames />}
    </Section>
  );
}
