import { EventEmitter } from 'node:events';

/** The event interface of a native module. */
export function createEventSource() {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    emit: (eventName: string, payload: unknown) => void emitter.emit(eventName, payload),
    removeAllListeners: () => void emitter.removeAllListeners(),
    addListener(eventName: string, listener) {
      emitter.on(eventName, listener);
      return { remove: () => void emitter.off(eventName, listener) };
    },
  };
}
