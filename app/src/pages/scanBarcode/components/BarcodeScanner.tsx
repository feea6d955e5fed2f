import { useBarcodeLookup } from '../hooks/useBarcodeLookup';
import { useScanFilter } from '../hooks/useScanFilter';
import { BarcodeCamera, type CameraActions } from './BarcodeCamera';
import { BarcodeInputSheet } from './BarcodeInputSheet';
import { ProductSheet, type ProductDestination } from './ProductSheet';

interface BarcodeScannerProps extends CameraActions {
  destination: ProductDestination;
  /** Without it, an unknown barcode opens the own Food editor and then the product sheet. */
  onUnknownBarcode?: (barcode: string) => void;
}

export function BarcodeScanner({
  destination,
  onUnknownBarcode,
  ...cameraActions
}: BarcodeScannerProps) {
  const { match, openSheet, setOpenSheet, lookUpBarcode, editMatch } =
    useBarcodeLookup(onUnknownBarcode);
  const { handleScan, startCooldown } = useScanFilter(handleBarcode, openSheet !== null);

  async function handleBarcode(barcode: string) {
    await lookUpBarcode(barcode);
    // The user may be back from the editor with the same unknown barcode still in view.
    startCooldown(barcode);
  }

  return (
    <>
      <BarcodeCamera
        {...cameraActions}
        onScan={handleScan}
        onTypeCode={() => setOpenSheet('input')}
      />
      <BarcodeInputSheet
        visible={openSheet === 'input'}
        onSubmit={lookUpBarcode}
        onClose={() => setOpenSheet(null)}
      />
      {match && (
        <ProductSheet
          key={match.barcode}
          visible={openSheet === 'product'}
          match={match}
          destination={destination}
          onEdit={() => editMatch(match)}
          onClose={() => {
            startCooldown(match.barcode);
            setOpenSheet(null);
          }}
        />
      )}
    </>
  );
}
