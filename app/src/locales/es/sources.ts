import type { sources as english } from '../en/sources';

export const sources: typeof english = {
  title: 'Fuentes de salud',
  link: 'Fuentes y referencias de salud',
};
