import type { Settings } from '@/db/settings';

type AsyncFunction = (...args: never[]) => Promise<unknown>;
type AsyncMethodName<Target> = {
  [Name in keyof Target]: Target[Name] extends AsyncFunction ? Name : never;
}[keyof Target];

const suspendForever = () => new Promise<never>(() => undefined);

/**
 * Stops the I/O of a runtime whose diary is closed. After `end`, a guarded call neither starts nor
 * returns. Its caller stops as if the process had been killed, which every feature recovers from.
 */
export function createLifetime() {
  const pendingWrites = new Set<Promise<unknown>>();
  let hasEnded = false;
  let resolveEnded: () => void;
  const ended = new Promise<void>((resolve) => (resolveEnded = resolve));

  function guardCall<Callback extends AsyncFunction>(callback: Callback) {
    async function guardedCallback(...args: never[]) {
      if (hasEnded) return suspendForever();
      return callback(...args).finally(() => hasEnded && suspendForever());
    }
    return guardedCallback as Callback;
  }

  /** `end` also waits for a call in progress, so that it cannot follow the next runtime's calls. */
  function guardWrite<Callback extends AsyncFunction>(callback: Callback) {
    async function trackedCallback(...args: never[]) {
      const write = callback(...args);
      pendingWrites.add(write);
      try {
        return await write;
      } finally {
        pendingWrites.delete(write);
      }
    }
    return guardCall(trackedCallback as Callback);
  }

  return {
    ended,
    hasEnded: () => hasEnded,
    guardCall,

    /** Returns an object that inherits from `target` and guards the named methods as writes. */
    guardMethods<Target extends object>(target: Target, names: AsyncMethodName<Target>[]): Target {
      const guardedMethods = names.map((name) => [
        name,
        guardWrite((...args) => (target[name] as AsyncFunction)(...args)),
      ]);
      return Object.assign(Object.create(target), Object.fromEntries(guardedMethods)) as Target;
    },

    guardSettings: (settings: Settings): Settings => ({
      define(key, initial) {
        const setting = settings.define(key, initial);
        return { ...setting, set: guardWrite(setting.set) };
      },
      clear: guardWrite(() => settings.clear()),
    }),

    async end() {
      hasEnded = true;
      resolveEnded();
      await Promise.allSettled(pendingWrites);
    },
  };
}
