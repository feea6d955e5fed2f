import { createContext, useContext } from 'react';
import type { Format } from '@/locales/format';

export const FormatContext = createContext<Format | null>(null);

/** Returns the formatters for the user's language, units and time zone. */
export function useFormat(): Format {
  const format = useContext(FormatContext);
  if (!format) throw new Error('useFormat requires a FormatProvider ancestor.');
  return format;
}
