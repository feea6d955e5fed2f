import { createStore } from 'zustand';
import type { ApiFailure, ApiResult } from '@/api/failure';
import { logError } from '@/errors/logError';
import type { Files } from '@/ports/files';
import { deletePhoto, preparePhoto } from './photos';

export type PhotoSource = { kind: 'photo'; uri: string; note?: string };
export type DescriptionSource = { kind: 'description'; text: string };

/**
 * `Description` is `never` for a scan that accepts only photos. `requestId` is constant across
 * retries, so that the server charges the allowance once.
 */
export type ScanRequest<Description = never> = (PhotoSource | Description) & { requestId: string };

export type ScanFailure = ApiFailure | { kind: 'unreadablePhoto' };

/** `request` is undefined while the photo is being prepared, and if that fails. */
export type ScanState<Reply, Request> =
  | { stage: 'input' }
  | { stage: 'recognizing'; request?: Request }
  | { stage: 'failed'; request?: Request; failure: ScanFailure }
  | { stage: 'review'; request: Request; reply: Reply };

export type ScanSession<Reply, Description extends DescriptionSource> = ReturnType<
  typeof createScanSession<Reply, Description>
>;

interface SessionDeps<Reply, Request> {
  files: Files;
  sendRequest: (request: Request, signal: AbortSignal) => Promise<ApiResult<Reply>>;
  generateId: () => string;
}

/** The state machine of one scan page. It owns the temporary photo until `reset` is called. */
export function createScanSession<Reply, Description extends DescriptionSource = never>({
  files,
  sendRequest,
  generateId,
}: SessionDeps<Reply, ScanRequest<Description>>) {
  type State = ScanState<Reply, ScanRequest<Description>>;
  const store = createStore<State>(() => ({ stage: 'input' }));
  const setState = (state: State) => store.setState(state, true);
  let abortController = new AbortController();

  async function recognize(request: ScanRequest<Description>) {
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
    async scanPhoto(sourceUri: string, note?: string) {
      const { signal } = abortController;
      setState({ stage: 'recognizing' });
      const uri = await preparePhoto(files, sourceUri).catch((error) =>
        logError('scan.preparePhoto', error),
      );
      if (signal.aborted) {
        if (uri) await deletePhoto(files, uri);
      } else if (uri) {
        await recognize({ kind: 'photo', uri, note, requestId: generateId() });
      } else {
        setState({ stage: 'failed', failure: { kind: 'unreadablePhoto' } });
      }
    },

    scanDescription: (description: Description) =>
      recognize({ ...description, requestId: generateId() }),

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
      if (state.stage !== 'input' && state.request?.kind === 'photo') {
        void deletePhoto(files, state.request.uri);
      }
    },
  };
}
