import type { Language } from '@mesura/core/language';

export interface DescriptionCase {
  language: Language;
  text: string;
  /** The calories eaten, model-labelled from USDA values and the amounts in `text`. */
  expectedKcal: number;
}

const defineCases = (language: Language, rows: [text: string, expectedKcal: number][]) =>
  rows.map(([text, expectedKcal]): DescriptionCase => ({ language, text, expectedKcal }));

export const descriptionCases = [
  ...defineCases('en', [
    ['a 20 g protein bar', 215],
    ['a 30 g protein shake', 160],
    ['porridge made from 80 g oats and water', 305],
    ['200 g rice but I left half', 130],
    ['chicken and rice 400 g', 580],
    ['large unsweetened iced tea', 2],
    ['a cup of milk, 2% fat', 125],
    ['6 oz salmon, 1/2 cup quinoa, asparagus w/ 1 tsp olive oil', 520],
    ['100g dry spaghetti + 2 tbsp pesto, split with my wife', 260],
    ['frozen lasagna, box says 380 cal, and a diet coke', 380],
    ['3 scrambled eggs in 10 g butter, no toast', 290],
    ['50 g pistachios weighed in the shell', 150],
    ['150 g 0% greek yogurt with 15g honey', 135],
    ['quarter pounder with cheese and medium fries, only ate a third of the fries', 630],
    ['2 squares of 85% dark chocolate (20 g) and 2 glasses of red wine', 370],
  ]),
  ...defineCases('es', [
    ['200 g de pollo con hueso al horno y ensalada', 370],
    ['un yogur de 15 g de proteína', 100],
    ['70 g de arroz en crudo con una lata de atún al natural de 56 g escurrido', 315],
    ['3 tacos al pastor y un agua de jamaica sin azúcar', 500],
    ['250 g de lentejas guisadas, me dejé un tercio', 190],
    ['medio kilo de sandía con cáscara', 85],
    ['café solo con sacarina', 2],
    ['dos huevos fritos y 40 g de pan', 290],
    ['pizza congelada de 350 g, 240 kcal por 100 g, me comí la mitad', 420],
    ['un vaso de 250 ml de leche semidesnatada con 4 galletas maría', 220],
    ['merluza con patatas cocidas, 350 g en total', 310],
    ['tostada de 30 g con 12,5 g de aceite de oliva y tomate', 200],
    ['una lata de cerveza 0,0 y 30 g de almendras', 240],
    ['cuarto de kilo de fresas sin nata', 80],
    [
      'una arepa con queso, 320 calorías según la app del restaurante, y un jugo de naranja de 200 ml',
      410,
    ],
  ]),
];
