import { createStore } from 'zustand';
import type { ApiResult } from '@/api/failure';
import type { ScanFailure } from '@/db/schema/scan';
import { logError } from '@/errors/logError';
import type { Files } from '@/ports/files';
import { deletePhoto, preparePhoto } from './photos';

/** `requestId` is constant across retries, so that the server charges the allowance once. */
export type ScanRequest = { uri: string; requestId: string };

/** `request` is undefined while the photo is being prepared, and if that fails. */
type ScanState<Reply> =
  | { stage: 'input' }
  | { stage: 'recognizing'; request?: ScanRequest }
  | { stage: 'failed'; request?: ScanRequest; failure: ScanFailure }
  | { stage: 'review'; request: ScanRequest; reply: Reply };

interface SessionDeps<Reply> {
  files: Files;
  sendRequest: (request: ScanRequest, signal: AbortSignal) => Promise<ApiResult<Reply>>;
  generateId: () => string;
}

/** A scan that lasts only as long as its page. It owns the temporary photo until `reset` is called. */
export function createScanSession<Reply>({ files, sendRequest, generateId }: SessionDeps<Reply>) {
  type State = ScanState<Reply>;
  const store = createStore<State>(() => ({ stage: 'input' }));
  const setState = (state: State) => store.setState(state, true);
  let abortController = new AbortController();

  async function recognize(request: ScanRequest) {
    const { signal } = abortController;
    setState({ stage: 'recognizing', request });
    // API failures are returned as values, so a rejection means that the file read failed.
    const result = await sendRequest(request, signal).catch((error) =>
      logError('scan.sendRequest', error),
    );
    if (signal.aborted) return;
    if (result?.ok) setState({ stage: 'review', request, reply: result.value });
    else
      setState({
        stage: 'failed',
        request,
        failure: result?.failure ?? { kind: 'unreadablePhoto' },
      });
  }

  return {
    store,

    /** Takes ownership of the temporary file at `sourceUri`. */
    async scanPhoto(sourceUri: string) {
      const { signal } = abortController;
      setState({ stage: 'recognizing' });
      const uri = await preparePhoto(files, sourceUri).catch((error) =>
        logError('scan.preparePhoto', error),
      );
      if (signal.aborted) {
        if (uri) await deletePhoto(files, uri);
      } else if (uri) {
        await recognize({ uri, requestId: generateId() });
      } else {
        setState({ stage: 'failed', failure: { kind: 'unreadablePhoto' } });
      }
    },

    async retry() {
      const state = store.getState();
      if (state.stage === 'failed' && state.request) await recognize(state.request);
    },

    /** Aborts the pending request, deletes the photo and returns to the input stage. */
    reset() {
      const state = store.getState();
      abortController.abort();
      abortController = new AbortController();
      setState({ stage: 'input' });
      if (state.stage !== 'input' && state.request) {
        void deletePhoto(files, state.request.uri);
      }
    },
  };
}
