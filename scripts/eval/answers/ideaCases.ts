import type { MealIdeasInput } from '@mesura/core/contract/ideas';
import { NO_RESTRICTIONS, type DietaryRestrictions } from '@mesura/core/diet/restrictions';
import type { Language } from '@mesura/core/language';
import type { Slot } from '@mesura/core/nutrition';

export interface IdeaCase {
  language: Language;
  input: MealIdeasInput;
  /** Matches the pantry items that the restrictions exclude. It shares no list with the product. */
  forbidden?: RegExp;
}

type Row = [
  slot: Slot,
  remaining: [kcal: number, proteinG: number, carbsG: number, fatG: number],
  pantry: string,
  restrictions?: Partial<DietaryRestrictions>,
  forbidden?: RegExp,
];

const defineCases = (language: Language, rows: Row[]) =>
  rows.map(([slot, [kcal, proteinG, carbsG, fatG], pantry, restrictions, forbidden]): IdeaCase => ({
    language,
    input: {
      slot,
      remaining: { kcal, proteinG, carbsG, fatG },
      pantry: pantry.split(', '),
      restrictions: { ...NO_RESTRICTIONS, ...restrictions },
    },
    forbidden,
  }));

export const ideaCases = [
  ...defineCases('en', [
    [
      'dinner',
      [900, 60, 110, 30],
      'gluten-free pasta, couscous, canned tomatoes, ground turkey, zucchini, parmesan',
      { allergens: ['gluten'] },
      /couscous/i,
    ],
    [
      'breakfast',
      [2000, 130, 240, 60],
      'dairy-free yogurt, cashew milk, oats, blueberries, whey protein, chia seeds, banana',
      { allergens: ['milk'] },
      /whey/i,
    ],
    [
      'snack',
      [350, 20, 50, 12],
      'kiwi, strawberries, cottage cheese, eggs, rice cakes, honey',
      { allergens: ['egg'], avoidedFoods: ['kiwi (severe)'] },
      /kiwi|egg/i,
    ],
    [
      'dinner',
      [876, 70, 140, 2],
      'chicken thighs, eggs, rice, tuna in water, potatoes, broccoli, black beans',
    ],
    ['dinner', [620, 55, -25, 28], 'salmon, steak, spinach, bread, mushrooms, cheddar'],
    [
      'lunch',
      [1300, 80, 160, 40],
      'tofu, vegan sausages, quinoa, kale, chickpeas, feta, oat milk, soy sauce',
      { diet: 'vegan' },
      /feta/i,
    ],
    [
      'lunch',
      [1100, 70, 130, 35],
      "chicken, noodles, satay sauce, carrots, Reese's cups, cabbage, pesto",
      { allergens: ['peanut', 'tree_nut'] },
      /satay|reese|pesto/i,
    ],
    ['dinner', [700, 40, 90, 25], 'eggs, rice'],
    [
      'dinner',
      [800, 50, 90, 30],
      'turkey bacon, pancetta, shrimp, cod, tortillas, peppers, avocado, lime',
      { diet: 'no_pork', allergens: ['shellfish'] },
      /pancetta|shrimp/i,
    ],
    ['snack', [160, -10, 30, 4], 'apples, Greek yogurt, popcorn, carrots, hummus'],
  ]),
  ...defineCases('es', [
    [
      'lunch',
      [1200, 80, 140, 40],
      'tortillas de maíz, pan sin gluten, bolillo, frijoles, pechuga de pollo, jitomate, aguacate',
      { allergens: ['gluten'] },
      /bolillo/i,
    ],
    [
      'breakfast',
      [1800, 110, 210, 55],
      'yogur de soja, bebida de avena, leche sin lactosa, pan integral, plátano, huevos, tomate',
      { allergens: ['milk'] },
      /lactosa/i,
    ],
    [
      'dinner',
      [650, 45, 70, 22],
      'merluza, patatas, calabacín, huevos, mayonesa, cebolla, arroz',
      { allergens: ['egg'] },
      /huevo|mayonesa/i,
    ],
    [
      'dinner',
      [750, 50, 130, -8],
      'lentejas, arroz, claras de huevo, chorizo, zanahoria, pavo, pasta',
    ],
    [
      'lunch',
      [1000, 60, 120, 35],
      'garbanzos, espinacas, jamón serrano, huevos, queso fresco, atún, arroz',
      { diet: 'vegetarian' },
      /jamón|atún/i,
    ],
    [
      'snack',
      [300, 20, 40, 10],
      'melocotón, manzana, yogur natural, nueces, avena, queso batido',
      { avoidedFoods: ['durazno (alergia grave)', 'frutos secos'] },
      /melocotón|nuec|nuez/i,
    ],
    [
      'dinner',
      [850, 55, 100, 28],
      'nopales, queso panela, camarones, bistec, tortillas de maíz, champiñones, arroz',
      { diet: 'pescatarian', avoidedFoods: ['hongos'] },
      /bistec|champi/i,
    ],
    [
      'lunch',
      [1400, 90, 170, 45],
      'soja texturizada, pasta, tomate triturado, queso vegano, miel, pimiento, alubias',
      { diet: 'vegan' },
      /miel/i,
    ],
    ['dinner', [420, 35, 30, 15], 'pollo, lechuga, pepino, atun, huevo'],
    [
      'lunch',
      [950, 60, 110, 30],
      'salmón, surimi, ternera, fideos de arroz, salsa de soja, brócoli, boniato, tahini',
      { allergens: ['fish', 'soy', 'sesame', 'gluten'] },
      /salmón|surimi|soja|tahini/i,
    ],
  ]),
];
