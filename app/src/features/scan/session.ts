import type { ScanReply } from '@mesura/core/contract/scan';
import { createStore } from 'zustand';
import type { Files } from '@/ports/files';
import { deletePhoto, preparePhoto } from './photos';
import type { MealRequest, RecognizeMeal, ScanFailure } from './recognizer';

/** `request` is undefined while the photo is being prepared, and if that fails. */
export type ScanState =
  | { stage: 'input' }
  | { stage: 'recognizing'; request?: MealRequest }
  | { stage: 'failed'; request?: MealRequest; failure: ScanFailure }
  | { stage: 'review'; request: MealRequest; reply: ScanReply };

interface SessionDeps {
  files: Files;
  recognizeMeal: RecognizeMeal;
  generateId: () => string;
}

/** The state machine of one scan page. It owns the temporary photo until `reset` is called. */
export function createScanSession({ files, recognizeMeal, generateId }: SessionDeps) {
  const store = createStore<ScanState>(() => ({ stage: 'input' }));
  const setState = (state: ScanState) => store.setState(state, true);
  let abortController = new AbortController();

  async function recognize(request: MealRequest) {
    const { signal } = abortController;
    setState({ stage: 'recognizing', request });
    // API failures are returned as values, so a rejection means that the file read failed.
    const result = await recognizeMeal(request, signal).catch(() => undefined);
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
      const uri = await preparePhoto(files, sourceUri).catch(() => undefined);
      if (signal.aborted) {
        if (uri) await deletePhoto(files, uri);
      } else if (uri) {
        await recognize({ kind: 'photo', uri, note, requestId: generateId() });
      } else {
        setState({ stage: 'failed', failure: { kind: 'unreadablePhoto' } });
      }
    },

    scanDescription: (text: string) =>
      recognize({ kind: 'description', text, requestId: generateId() }),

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
