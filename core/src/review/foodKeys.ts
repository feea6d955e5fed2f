import type { Portion } from '../diary/portion';
import { foldText } from '../text';

export type NamedFood = Pick<Portion, 'name' | 'catalogueId'>;

/** Lookup keys, best first. The catalogue id is language-independent; the name is the fallback. */
export const getFoodKeys = ({ name, catalogueId }: NamedFood) => [
  ...(catalogueId ? [`catalogue:${catalogueId}`] : []),
  `name:${foldText(name)}`,
];
