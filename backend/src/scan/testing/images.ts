import sharp from 'sharp';

/** Returns a sharp pipeline for a single-colour image. */
export const createImage = (width = 64, height = 48, background = 'orange') =>
  sharp({ create: { width, height, channels: 4, background } });
