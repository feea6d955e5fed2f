import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** Gives expo-camera a decoder whose WebAssembly comes from this origin instead of a CDN. */
export function serveBarcodeReader() {
  // Downloaded at launch so that scanning works offline, and compiled at the first scan.
  const wasmBytes = fetch(wasmUrl).then((response) => response.arrayBuffer());
  // A reload aborts the download. Any other failure is reported at the first scan.
  wasmBytes.catch(() => undefined);

  prepareZXingModule({
    overrides: {
      instantiateWasm(
        imports: WebAssembly.Imports,
        onInstance: (instance: WebAssembly.Instance) => void,
      ) {
        void wasmBytes
          .then((bytes) => WebAssembly.instantiate(bytes, imports))
          .then(({ instance }) => onInstance(instance));
        return {};
      },
    },
  });
  Object.assign(globalThis, { BarcodeDetector });
}
