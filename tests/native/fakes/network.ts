// Expo's own `fetch` runs, including its multipart encoder. Only its native transport is replaced.
import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { createEventSource } from './eventSource';

const { emit, addListener } = createEventSource();
let isConnected: boolean;

beforeEach(() => {
  isConnected = true;
});

export function setConnected(value: boolean) {
  isConnected = value;
  emit('onNetworkStateChanged', { isConnected });
}

class NativeResponse extends expo.SharedObject {
  get status() {
    return this.message.statusCode;
  }

  get _rawHeaders() {
    return Object.entries(this.message.headers);
  }

  text() {
    return text(this.message);
  }

  async startStreaming() {
    this.message
      .on('data', (chunk) => this.emit('didReceiveResponseData', new Uint8Array(chunk)))
      .on('end', () => this.emit('didComplete'))
      .on('error', ({ message }) => this.emit('didFailWithError', message));
    return null;
  }

  cancelStreaming() {
    this.message.destroy();
  }
}

class NativeRequest {
  constructor(private response: NativeResponse) {}

  async start(url, { method, headers }, body) {
    if (!isConnected) throw new Error('The device is offline');
    this.request = request(url, { method, headers: Object.fromEntries(headers), agent: false });
    [this.response.message] = await once(this.request.end(body), 'response');
  }

  cancel() {
    this.request?.destroy();
  }
}

jest.unmock('expo-network');
expo.modules.ExpoNetwork = { addListener, getNetworkStateAsync: async () => ({ isConnected }) };
expo.modules.ExpoFetchModule = { NativeRequest, NativeResponse };

// jest-expo leaves Node's FormData in place, which would turn an expo-file-system File into text.
const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
globalThis.FormData = installFormDataPatch(
  jest.requireActual('react-native/Libraries/Network/FormData').default,
);
