import { buildServing, findProduct, type Product } from '@mesura/core/barcode/products';
import { scanLabel, type LabelReply } from '@mesura/core/contract/label';
import { servingOfFood } from '@mesura/core/diary/food';
import type { Portion } from '@mesura/core/diary/portion';
import type { FoodsFeature } from '@/features/foods';
import { createScanSession, type ScanRequest } from '@/features/scan/session';
import type { SubscriptionFeature } from '@/features/subscription';
import type { Foundation } from '@/runtime/foundation';

export interface BarcodeMatch {
  barcode: string;
  serving: Portion;
  /** The library's product, also when `serving` is the user's correction of it. */
  product?: Product;
}

type BarcodesDeps = Foundation & { foods: FoodsFeature; subscription: SubscriptionFeature };

export function createBarcodes({
  api,
  foods,
  library,
  newId,
  services,
  subscription,
}: BarcodesDeps) {
  const { files } = services;

  async function readLabel({ uri, requestId }: ScanRequest, signal: AbortSignal) {
    const photo = await files.read(uri);
    const options = { signal, files: [photo] };
    const result = await api.callWithModelTimeout(scanLabel, { requestId }, options);
    if (result.ok) void subscription.refreshAllowance();
    return result;
  }

  return {
    createLabelSession: () =>
      createScanSession<LabelReply>({ files, sendRequest: readLabel, generateId: newId }),

    /** Takes a key from `parseBarcode`. The user's own Food overrides the bundled product. */
    async findMatch(barcode: string): Promise<BarcodeMatch | undefined> {
      const ownFood = await foods.byBarcode(barcode);
      const product = await findProduct(library, barcode);
      if (ownFood) return { barcode, product, serving: servingOfFood(ownFood) };
      return product && { barcode, product, serving: buildServing(barcode, product) };
    },
  };
}
