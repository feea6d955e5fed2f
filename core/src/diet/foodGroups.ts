import type { Language } from '../language';
import type { Allergen, Diet } from './restrictions';

export type FoodGroup = Allergen | 'pork' | 'meat' | 'honey';

export const GROUPS_EXCLUDED_BY_DIET: Record<Diet, FoodGroup[]> = {
  unrestricted: [],
  no_pork: ['pork'],
  pescatarian: ['pork', 'meat'],
  vegetarian: ['pork', 'meat', 'fish', 'shellfish'],
  vegan: ['pork', 'meat', 'fish', 'shellfish', 'milk', 'egg', 'honey'],
};

/** Comma-separated phrases. `en` and `es` list foods that usually contain the group. */
interface GroupKeywords extends Record<Language, string> {
  /** What a user may type to mean the whole group. */
  groupNames: string;
  /** Phrases that contain a keyword but are not in the group. */
  exceptions?: string;
}

// Model-labelled. An ambiguous food is included: a false match only discards one meal idea.
export const GROUP_KEYWORDS: Record<FoodGroup, GroupKeywords> = {
  gluten: {
    groupNames: 'gluten, wheat, trigo',
    en: 'wheat, wholewheat, flour, bread, breaded, breadcrumb, flatbread, panko, toast, baguette, sourdough, bagel, bun, pita, naan, wrap, tortilla, burrito, quesadilla, sandwich, pizza, pasta, spaghetti, macaroni, penne, fusilli, tagliatelle, linguine, fettuccine, ravioli, orzo, lasagna, lasagne, gnocchi, noodle, ramen, udon, couscous, bulgur, semolina, farro, barley, rye, spelt, malt, oat, oatmeal, porridge, granola, muesli, cereal, seitan, cracker, crouton, biscuit, cookie, cake, pancake, waffle, muffin, pastry, croissant, dough, dumpling, beer, soy sauce, teriyaki',
    es: 'trigo, harina, pan, panecillo, empanado, empanizado, rebozado, tostada, bolillo, bocadillo, sandwich, pita, wrap, burrito, pizza, pasta, espagueti, macarron, tallarin, lasaña, ñoqui, fideo, cuscus, bulgur, semola, cebada, centeno, espelta, malta, avena, granola, muesli, cereal, seitan, galleta, picatoste, bizcocho, hojaldre, empanada, croqueta, cerveza, salsa de soja, salsa de soya',
    exceptions:
      'gluten free bread, gluten free pasta, gluten free oats, gluten free flour, rice noodle, rice cake, rice flour, corn flour, almond flour, chickpea flour, corn tortilla, lettuce wrap, zucchini noodle, pan sin gluten, pasta sin gluten, avena sin gluten, fideos de arroz, harina de arroz, harina de maiz, harina de almendra, harina de garbanzo, pasta de tomate',
  },
  milk: {
    groupNames: 'milk, dairy, lactose, leche, lacteos, lactosa',
    en: 'milk, buttermilk, milkshake, cheese, cheesy, butter, ghee, cream, creme, yogurt, yoghurt, kefir, skyr, quark, whey, casein, protein powder, custard, feta, mozzarella, parmesan, cheddar, ricotta, mascarpone, brie, gouda, halloumi, paneer, tzatziki, pesto, bechamel, alfredo, ranch, latte, chocolate',
    es: 'leche, queso, quesadilla, requeson, mantequilla, manteca, nata, crema agria, crema acida, yogur, yogurt, kefir, skyr, cuajada, suero, natillas, flan, helado, feta, mozzarella, parmesano, cheddar, manchego, panela, ricota, ricotta, pesto, bechamel, chocolate',
    exceptions:
      'coconut milk, almond milk, oat milk, soy milk, rice milk, coconut cream, soy yogurt, coconut yogurt, peanut butter, almond butter, nut butter, butter bean, vegan cheese, leche de coco, leche de almendra, leche de avena, leche de soja, leche de soya, leche de arroz, yogur de soja, mantequilla de cacahuete, mantequilla de mani, queso vegano',
  },
  egg: {
    groupNames: 'egg, huevo',
    en: 'egg, yolk, omelet, omelette, frittata, quiche, shakshuka, mayonnaise, mayo, aioli, meringue, custard, carbonara, hollandaise, caesar, ranch, pancake, waffle, brioche',
    es: 'huevo, yema, clara, blanquillo, omelet, omelette, tortilla francesa, tortilla española, tortilla de patata, quiche, mayonesa, mahonesa, alioli, merengue, natillas, flan, carbonara, bizcocho, rebozado',
    exceptions: 'vegan mayonnaise, mayonesa vegana',
  },
  peanut: {
    groupNames: 'peanut, nuts, cacahuete, cacahuate, mani, frutos secos',
    en: 'peanut, groundnut, satay, mixed nuts, trail mix, pad thai, mole',
    es: 'cacahuete, cacahuate, mani, manies, satay, frutos secos, mole',
  },
  tree_nut: {
    groupNames: 'nuts, tree nuts, frutos secos, nueces',
    en: 'nut, almond, walnut, hazelnut, cashew, pistachio, pecan, macadamia, chestnut, pesto, praline, marzipan, nutella, romesco, granola, muesli, trail mix',
    es: 'frutos secos, nuez, almendra, avellana, anacardo, marañon, caju, pistacho, pistache, pecana, macadamia, castaña, piñon, pesto, praline, mazapan, turron, nutella, romesco, granola, muesli, mole',
    exceptions: 'water chestnut, nuez moscada',
  },
  soy: {
    groupNames: 'soy, soya, soja',
    en: 'soy, soya, soybean, soymilk, tofu, tempeh, edamame, miso, tamari, teriyaki, hoisin',
    es: 'soja, soya, tofu, tempeh, edamame, miso, tamari, teriyaki, sillao',
  },
  fish: {
    groupNames: 'fish, seafood, pescado',
    en: 'fish, seafood, salmon, tuna, cod, hake, haddock, pollock, tilapia, trout, sardine, anchovy, mackerel, herring, bass, bream, snapper, halibut, sole, swordfish, catfish, monkfish, whitefish, surimi, sushi, ceviche, worcestershire, caesar',
    es: 'pescado, pez, salmon, atun, bonito, bacalao, merluza, tilapia, trucha, sardina, anchoa, boqueron, caballa, arenque, lubina, robalo, huachinango, lenguado, rape, surimi, sushi, ceviche, salsa inglesa',
  },
  shellfish: {
    groupNames: 'shellfish, seafood, marisco',
    en: 'shellfish, seafood, shrimp, prawn, scampi, crab, crabmeat, lobster, crayfish, mussel, clam, oyster, scallop, squid, calamari, octopus, cuttlefish, surimi, paella',
    es: 'marisco, gamba, camaron, langostino, cigala, cangrejo, jaiba, langosta, mejillon, almeja, berberecho, ostra, ostion, vieira, calamar, chipiron, pulpo, sepia, surimi, paella',
    exceptions: 'oyster mushroom',
  },
  sesame: {
    groupNames: 'sesame, sesamo, ajonjoli',
    en: 'sesame, tahini, hummus, houmous, halva, zaatar, baba ganoush',
    es: 'sesamo, ajonjoli, tahini, tahin, tahina, hummus, humus',
  },
  mustard: {
    groupNames: 'mustard, mostaza',
    en: 'mustard, dijon, vinaigrette, mayonnaise, curry',
    es: 'mostaza, dijon, vinagreta, mayonesa, curry',
  },
  celery: {
    groupNames: 'celery, apio',
    en: 'celery, celeriac, stock, broth, bouillon',
    es: 'apio, apionabo, caldo, consome',
  },
  pork: {
    groupNames: 'pork, meat, cerdo, puerco, carne',
    en: 'pork, ham, bacon, gammon, lard, prosciutto, pancetta, chorizo, salami, pepperoni, mortadella, sausage, hot dog, carnitas, gelatin',
    es: 'cerdo, puerco, chancho, cochinita, jamon, beicon, bacon, tocino, panceta, manteca, chorizo, salchichon, salami, fuet, morcilla, longaniza, mortadela, salchicha, chicharron, carnitas, gelatina',
  },
  meat: {
    groupNames: 'meat, carne',
    en: 'meat, meatball, beef, steak, veal, lamb, mutton, venison, rabbit, chicken, turkey, duck, liver, jerky, hamburger, bolognese',
    es: 'carne, albondiga, ternera, res, vacuno, buey, bistec, solomillo, chuleta, cecina, cordero, venado, conejo, pollo, gallina, pechuga, pavo, pato, higado, boloñesa',
  },
  honey: { groupNames: 'honey, miel', en: 'honey', es: 'miel' },
};
