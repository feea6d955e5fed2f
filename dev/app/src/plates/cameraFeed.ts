import { createStore } from 'zustand';
import { apiUrl } from '../devApi';

interface CameraFeedState {
  /** The image that the browser's fake camera shows. `null` selects the real webcam. */
  imageUrl: string | null;
  isDenied: boolean;
}

export const getPlateFrameUrl = (plateId: string) => `${apiUrl}/dev/plates/${plateId}/camera-frame`;

export const cameraFeed = createStore<CameraFeedState>(() => ({
  imageUrl: getPlateFrameUrl('salmon'),
  isDenied: false,
}));
