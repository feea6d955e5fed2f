import type { PageProps } from '@/navigation/params';
import { BarcodeCamera } from './components/BarcodeCamera';
import { BarcodeInputSheet } from './components/BarcodeInputSheet';
import { ProductSheet } from './components/ProductSheet';
import { useBarcodeLookup } from './hooks/useBarcodeLookup';
import { useScanFilter } from './hooks/useScanFilter';

export function ScanBarcodePage({ route: { params: placement } }: PageProps<'ScanBarcode'>) {
  const { match, openSheet, setOpenSheet, lookUpBarcode, editMatch } = useBarcodeLookup(placement);
  const { handleScan, startCooldown } = useScanFilter(lookUpBarcode, openSheet !== null);

  return (
    <>
      <BarcodeCamera
        placement={placement}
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
          placement={placement}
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
