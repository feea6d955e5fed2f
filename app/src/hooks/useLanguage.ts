import { useFormat } from './useFormat';

export const useLanguage = () => useFormat().language;
