import { useFormat } from '@/hooks/useFormat';

const EXAMPLE_WEIGHTS = { metric: '180 g', imperial: '6 oz' };

/** Returns the weight that example notes and descriptions use, in the user's units. */
export const useExampleWeight = () => EXAMPLE_WEIGHTS[useFormat().units];
