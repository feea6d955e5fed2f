import { cameraFeed } from '../plates/cameraFeed';

const FRAME_INTERVAL_MS = 200;

/** Streams `cameraFeed.imageUrl`, following changes to it until the track is stopped. */
async function createImageStream(initialUrl: string) {
  const image = Object.assign(new Image(), { crossOrigin: 'anonymous', src: initialUrl });
  await image.decode();
  const canvas = document.createElement('canvas');

  function drawFrame() {
    if (!image.complete || image.naturalWidth === 0) return;
    Object.assign(canvas, { width: image.naturalWidth, height: image.naturalHeight });
    canvas.getContext('2d')?.drawImage(image, 0, 0);
  }
  drawFrame();

  const stream = canvas.captureStream();
  const [track] = stream.getVideoTracks() as [MediaStreamTrack];
  // expo-camera mirrors any track that does not report a rear-facing camera.
  const settings = { ...track.getSettings(), facingMode: 'environment' };
  track.getSettings = () => settings;

  // A canvas stream emits a frame only when the canvas is drawn to.
  const interval = setInterval(() => {
    if (track.readyState === 'ended') return clearInterval(interval);
    const { imageUrl } = cameraFeed.getState();
    if (imageUrl && imageUrl !== image.getAttribute('src')) image.src = imageUrl;
    drawFrame();
  }, FRAME_INTERVAL_MS);
  return stream;
}

/** Replaces the browser's camera and its permission with the state of `cameraFeed`. */
export function installSampleCamera() {
  const { mediaDevices, permissions } = navigator;
  const getWebcamStream = mediaDevices.getUserMedia.bind(mediaDevices);
  const queryBrowserPermission = permissions.query.bind(permissions);

  mediaDevices.getUserMedia = async (constraints) => {
    const { imageUrl, isDenied } = cameraFeed.getState();
    if (isDenied) throw new DOMException('Permission denied', 'NotAllowedError');
    return imageUrl ? createImageStream(imageUrl) : getWebcamStream(constraints);
  };

  permissions.query = async (descriptor) => {
    const { imageUrl, isDenied } = cameraFeed.getState();
    const isFaked = descriptor.name === 'camera' && (isDenied || imageUrl !== null);
    if (!isFaked) return queryBrowserPermission(descriptor);
    return { state: isDenied ? 'denied' : 'granted' } as PermissionStatus;
  };
}
