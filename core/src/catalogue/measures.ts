import type { Language } from '../language';

const names = (en: string, enMany: string, es: string, esMany: string) => ({
  en: { one: en, many: enMany },
  es: { one: es, many: esMany },
});

const measureNames = {
  cup: names('cup', 'cups', 'taza', 'tazas'),
  tbsp: names('tbsp', 'tbsp', 'cucharada', 'cucharadas'),
  tsp: names('tsp', 'tsp', 'cucharadita', 'cucharaditas'),
  glass: names('glass', 'glasses', 'vaso', 'vasos'),
  wineGlass: names('glass', 'glasses', 'copa', 'copas'),
  shot: names('shot', 'shots', 'medida', 'medidas'),
  pint: names('pint', 'pints', 'pinta', 'pintas'),
  can: names('can', 'cans', 'lata', 'latas'),
  bottle: names('bottle', 'bottles', 'botella', 'botellas'),
  pot: names('container', 'containers', 'envase', 'envases'),
  packet: names('packet', 'packets', 'paquete', 'paquetes'),
  bowl: names('bowl', 'bowls', 'tazón', 'tazones'),
  plate: names('plate', 'plates', 'plato', 'platos'),
  serving: names('serving', 'servings', 'porción', 'porciones'),
  handful: names('handful', 'handfuls', 'puñado', 'puñados'),
  scoop: names('scoop', 'scoops', 'medida', 'medidas'),
  ball: names('scoop', 'scoops', 'bola', 'bolas'),
  oz: names('oz', 'oz', 'onza', 'onzas'),
  piece: names('piece', 'pieces', 'unidad', 'unidades'),
  small: names('small', 'small', 'unidad pequeña', 'unidades pequeñas'),
  medium: names('medium', 'medium', 'unidad mediana', 'unidades medianas'),
  large: names('large', 'large', 'unidad grande', 'unidades grandes'),
  half: names('half', 'halves', 'mitad', 'mitades'),
  // Spanish has one word for a slice of bread or ham, one for tomato and one for pizza.
  slice: names('slice', 'slices', 'rebanada', 'rebanadas'),
  thinSlice: names('slice', 'slices', 'rebanada', 'rebanadas'),
  round: names('slice', 'slices', 'rodaja', 'rodajas'),
  wedge: names('slice', 'slices', 'porción', 'porciones'),
  square: names('square', 'squares', 'cuadrito', 'cuadritos'),
  bar: names('bar', 'bars', 'barrita', 'barritas'),
  fillet: names('fillet', 'fillets', 'filete', 'filetes'),
  steak: names('steak', 'steaks', 'filete', 'filetes'),
  chop: names('chop', 'chops', 'chuleta', 'chuletas'),
  breast: names('breast', 'breasts', 'pechuga', 'pechugas'),
  clove: names('clove', 'cloves', 'diente', 'dientes'),
  leaf: names('leaf', 'leaves', 'hoja', 'hojas'),
  stalk: names('stalk', 'stalks', 'tallo', 'tallos'),
  ear: names('ear', 'ears', 'mazorca', 'mazorcas'),
};

export type Measure = keyof typeof measureNames;
export const measures = Object.keys(measureNames) as Measure[];

/** What one household measure of a food weighs. */
export interface HouseholdMeasure {
  measure: Measure;
  grams: number;
}

export const isMeasure = (word: string): word is Measure => Object.hasOwn(measureNames, word);

/** The word after the number: "½ cup", "1 cup", "2 cups". */
export const measureName = (measure: Measure, language: Language, count = 1) =>
  measureNames[measure][language][count > 1 ? 'many' : 'one'];
