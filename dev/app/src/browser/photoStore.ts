import type { PhotoStore } from '@/ports/photoStore';

const openCache = () => caches.open('scan-photos');
const createObjectUrl = async (response: Response) => URL.createObjectURL(await response.blob());

export const browserPhotoStore: PhotoStore = {
  async save(id, sourceUri) {
    await (await openCache()).put(`/${id}`, new Response(await (await fetch(sourceUri)).blob()));
    return sourceUri;
  },

  async list() {
    const cache = await openCache();
    const urisById = new Map<string, string>();
    for (const request of await cache.keys()) {
      const response = await cache.match(request);
      const id = new URL(request.url).pathname.slice(1);
      if (response) urisById.set(id, await createObjectUrl(response));
    }
    return urisById;
  },

  remove: async (id) => void (await (await openCache()).delete(`/${id}`)),
};
