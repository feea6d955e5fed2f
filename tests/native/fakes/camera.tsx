import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { getPlateImagePath } from '@mesura/dev-backend/plates/images';
import { Directory, File, Paths } from 'expo-file-system';
import { Component } from 'react';
import { View } from 'react-native';

/** A 12 MP sensor, so that the app takes its resize path. */
const SENSOR_SIZE = { width: 3024, height: 4032 };
const PERMISSION = { granted: true, canAskAgain: true, status: 'granted' };

let photoFiles: File[];

beforeEach(() => {
  photoFiles = [];
});

export function listRemainingPhotos() {
  const photoStore = new Directory(Paths.document, 'ScanPhotos');
  const storedFiles = photoStore.exists ? photoStore.list() : [];
  return [...photoFiles, ...storedFiles].filter((file) => file.exists).map((file) => file.uri);
}

function writePhoto(directoryName: string, bytes: Uint8Array) {
  const file = new File(Paths.cache, directoryName, `${randomUUID()}.jpg`);
  file.create({ intermediates: true });
  file.write(bytes);
  photoFiles.push(file);
  return { uri: file.uri };
}

/** Always photographs the sample salmon plate. */
class CameraView extends Component {
  componentDidMount() {
    setImmediate(() => this.props.onCameraReady?.());
  }

  async takePictureAsync() {
    return { ...SENSOR_SIZE, ...writePhoto('Camera', readFileSync(getPlateImagePath('salmon'))) };
  }

  render() {
    return <View testID="camera" onBarcodeScanned={this.props.onBarcodeScanned} />;
  }
}

/** Saves a copy of the bytes, without decoding or resizing them. */
function manipulate(sourceUri: string) {
  const bytes = new File(sourceUri).bytesSync();
  const image = {
    ...SENSOR_SIZE,
    saveAsync: async () => writePhoto('ImageManipulator', bytes),
    release() {},
  };
  return { renderAsync: async () => image, resize() {}, release() {} };
}

const getPermission = async () => PERMISSION;

jest.doMock('expo-camera', () => ({
  CameraView,
  useCameraPermissions: () => [PERMISSION, getPermission, getPermission],
}));
jest.doMock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg' },
}));
