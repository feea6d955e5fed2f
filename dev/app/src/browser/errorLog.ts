import { createErrorLog } from '@/errors/createErrorLog';
import { devClock } from '../clock/devClock';
import { addConsoleOutput } from '../errors/addConsoleOutput';

const STORAGE_KEY = 'mesura.errorLog';

const storage = {
  read: () => localStorage.getItem(STORAGE_KEY),
  write: (text: string) => localStorage.setItem(STORAGE_KEY, text),
};

export const browserErrorLog = addConsoleOutput(createErrorLog(storage, devClock));

addEventListener('error', ({ error }) => browserErrorLog.record('crash.uncaught', error));
addEventListener('unhandledrejection', ({ reason }) =>
  browserErrorLog.record('crash.unhandledRejection', reason),
);
