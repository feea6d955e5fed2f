import type { Language } from '../language';
import type { Allergen, Diet, DietClass } from './restrictions';

export type FoodGroup = Allergen | 'pork' | 'meat' | 'honey';

export const GROUPS_EXCLUDED_BY_DIET: Record<Diet, FoodGroup[]> = {
  unrestricted: [],
  no_pork: ['pork'],
  pescatarian: ['pork', 'meat'],
  vegetarian: ['pork', 'meat', 'fish', 'shellfish'],
  vegan: ['pork', 'meat', 'fish', 'shellfish', 'milk', 'egg', 'honey'],
};

export const CLASSES_EXCLUDED_BY_DIET: Record<Diet, DietClass[]> = {
  unrestricted: [],
  no_pork: ['pork'],
  pescatarian: ['pork', 'meat'],
  vegetarian: ['pork', 'meat', 'seafood'],
  vegan: ['pork', 'meat', 'seafood', 'animal_product'],
};

const VEGAN_LABELS = 'vegan, plant based, vegano, vegana';
const VEGETARIAN_LABELS = `${VEGAN_LABELS}, vegetarian, vegetariano, vegetariana`;
const MEAT_FREE_LABELS = `${VEGETARIAN_LABELS}, meatless, meat free, sin carne`;

/** Labels that take any food out of a group. "Lactose-free" is not one: such food contains milk. */
export const FREE_FROM_LABELS: Record<FoodGroup, string> = {
  gluten: 'gluten free, gf, sin gluten, libre de gluten, sin tacc',
  milk: `${VEGAN_LABELS}, dairy free, non dairy, nondairy, milk free, sin lacteos, libre de lacteos`,
  egg: `${VEGAN_LABELS}, egg free, eggless, sin huevo`,
  peanut: 'peanut free, sin cacahuete, sin cacahuate, sin mani',
  tree_nut: 'nut free, sin frutos secos',
  soy: 'soy free, sin soja, sin soya',
  fish: `${VEGETARIAN_LABELS}, fish free, sin pescado`,
  shellfish: `${VEGETARIAN_LABELS}, shellfish free, sin marisco`,
  sesame: 'sesame free, sin sesamo, sin ajonjoli',
  mustard: 'mustard free, sin mostaza',
  celery: 'celery free, sin apio',
  pork: `${MEAT_FREE_LABELS}, pork free, sin cerdo, halal`,
  meat: MEAT_FREE_LABELS,
  honey: VEGAN_LABELS,
};

/** Returns every pairing of a word in `firstWords` with one in `secondWords`. */
const combineWords = (firstWords: string, secondWords: string) =>
  firstWords
    .split(',')
    .flatMap((first) => secondWords.split(',').map((second) => `${first} ${second}`))
    .join(',');

const GLUTEN_SUBSTITUTES = [
  combineWords('rice, corn, almond, coconut, chickpea, lentil, cassava', 'flour, pasta, noodle'),
  combineWords('harina, pasta, fideo', 'arroz, maiz, almendra, coco, garbanzo, lenteja, yuca'),
].join(',');

const DAIRY_SUBSTITUTES = [
  combineWords(
    'almond, cashew, coconut, hemp, macadamia, nut, oat, pea, peanut, plant, rice, seed, soy, soya, sunflower',
    'milk, yogurt, yoghurt, cream, cheese, butter',
  ),
  combineWords(
    'leche, yogur, yogurt, crema, nata, queso, mantequilla',
    'almendra, anacardo, arroz, avena, cacahuate, cacahuete, caju, coco, mani, marañon, soja, soya, vegetal',
  ),
].join(',');

const PORK_SUBSTITUTES = [
  combineWords('turkey, chicken, beef, soy', 'bacon, ham, sausage'),
  combineWords('jamon, salchicha, tocino', 'pavo, pollo, soja, soya, vegetal'),
].join(',');

/** Comma-separated phrases. `en` and `es` list foods that usually contain the group. */
interface GroupKeywords extends Record<Language, string> {
  /** What a user may type to mean the whole group. */
  groupNames: string;
  /** Phrases that contain a keyword but are not in the group. */
  exceptions?: string;
}

/** Both languages' keywords apply to any text, except these, which mean something else in it. */
export const FALSE_COGNATES: Record<Language, string> = {
  en: 'pan, tostada',
  es: 'tortilla, pie, mayo, filo',
};

// Model-labelled. An ambiguous food is included: a false match only discards one meal idea.
export const GROUP_KEYWORDS: Record<FoodGroup, GroupKeywords> = {
  gluten: {
    groupNames:
      'gluten, wheat, trigo, celiac, coeliac, celiac disease, coeliac disease, celiaco, celiaca, celiaquia',
    en: 'wheat, wholewheat, flour, bread, breaded, breadcrumb, flatbread, panko, toast, baguette, sourdough, bagel, bun, pita, naan, wrap, tortilla, burrito, quesadilla, sandwich, pizza, pasta, spaghetti, macaroni, penne, fusilli, tagliatelle, linguine, fettuccine, ravioli, orzo, lasagna, lasagne, gnocchi, noodle, ramen, udon, couscous, bulgur, semolina, farro, barley, rye, spelt, malt, oat, oatmeal, porridge, granola, muesli, cereal, seitan, cracker, crouton, biscuit, cookie, cake, pancake, waffle, muffin, pastry, croissant, dough, dumpling, beer, soy sauce, teriyaki, rigatoni, farfalle, tortellini, ciabatta, focaccia, brioche, roti, chapati, dinner roll, soba, freekeh, bran, pretzel, tempura, battered, pie, filo, phyllo, crepe, hoisin, gravy',
    es: 'trigo, harina, pan, panecillo, empanado, empanizado, rebozado, tostada, bolillo, bocadillo, sandwich, pita, wrap, burrito, pizza, pasta, espagueti, macarron, tallarin, lasaña, ñoqui, fideo, cuscus, bulgur, semola, cebada, centeno, espelta, malta, avena, granola, muesli, cereal, seitan, galleta, picatoste, bizcocho, hojaldre, empanada, croqueta, cerveza, salsa de soja, salsa de soya, tortilla integral, telera, biscote, milanesa, codito, canelon, tortita, crepa, magdalena, cruton, empanizada, rebozada',
    exceptions: `${GLUTEN_SUBSTITUTES}, rice cake, corn tortilla, lettuce wrap, zucchini noodle, spaghetti squash, pasta de tomate, tortita de arroz, tortita de maiz, tortilla de maiz, tostada de maiz`,
  },
  milk: {
    groupNames: 'milk, dairy, lactose, leche, lacteos, lactosa',
    en: 'milk, buttermilk, milkshake, cheese, cheesy, butter, ghee, cream, creme, yogurt, yoghurt, kefir, skyr, quark, whey, casein, protein powder, custard, feta, mozzarella, parmesan, cheddar, ricotta, mascarpone, brie, gouda, halloumi, paneer, tzatziki, pesto, bechamel, alfredo, ranch, latte, chocolate, gruyere, emmental, provolone, pecorino, burrata, camembert, gorgonzola, cottage, philadelphia, labneh, raita, creamer, buttered, cappuccino, gelato, cheesecake, cheeseburger, pizza, caesar',
    es: 'leche, queso, quesadilla, requeson, mantequilla, manteca, nata, crema agria, crema acida, yogur, yogurt, kefir, skyr, cuajada, suero, natillas, flan, helado, feta, mozzarella, parmesano, cheddar, manchego, panela, ricota, ricotta, pesto, bechamel, chocolate, lacteo, crema, cotija, quesillo, quesito, jocoque, cajeta, cesar',
    exceptions: `${DAIRY_SUBSTITUTES}, butter bean, butter lettuce`,
  },
  egg: {
    groupNames: 'egg, huevo',
    en: 'egg, yolk, omelet, omelette, frittata, quiche, shakshuka, mayonnaise, mayo, aioli, meringue, custard, carbonara, hollandaise, caesar, ranch, pancake, waffle, brioche, french toast, crepe, tartar sauce, meatball, eggnog',
    es: 'huevo, yema, clara, blanquillo, omelet, omelette, tortilla francesa, tortilla española, tortilla de patata, quiche, mayonesa, mahonesa, alioli, merengue, natillas, flan, carbonara, bizcocho, rebozado, tortilla de papa, tortilla de espinaca, tortilla de verdura, hot cake, tortita, crepa, capeado, ensaladilla, albondiga, cesar',
    exceptions: 'vegan mayonnaise, mayonesa vegana, tortita de arroz, tortita de maiz',
  },
  peanut: {
    groupNames: 'peanut, nuts, cacahuete, cacahuate, mani, frutos secos',
    en: 'peanut, groundnut, satay, mixed nuts, trail mix, pad thai, mole, pb, pb2, kung pao',
    es: 'cacahuete, cacahuate, mani, manies, satay, frutos secos, mole, mazapan, salsa macha',
  },
  tree_nut: {
    groupNames: 'nuts, tree nuts, frutos secos, nueces',
    en: 'nut, almond, walnut, hazelnut, cashew, pistachio, pecan, macadamia, chestnut, pesto, praline, marzipan, nutella, romesco, granola, muesli, trail mix, pinenut, almondmilk, nougat, baklava',
    es: 'frutos secos, nuez, almendra, avellana, anacardo, marañon, caju, pistacho, pistache, pecana, macadamia, castaña, piñon, pesto, praline, mazapan, turron, nutella, romesco, granola, muesli, mole, almendrado, nogada',
    exceptions: 'water chestnut, nuez moscada',
  },
  soy: {
    groupNames: 'soy, soya, soja',
    en: 'soy, soya, soybean, soymilk, tofu, tempeh, edamame, miso, tamari, teriyaki, hoisin, tvp, natto, shoyu, ponzu, bean curd',
    es: 'soja, soya, tofu, tempeh, edamame, miso, tamari, teriyaki, sillao',
  },
  fish: {
    groupNames: 'fish, seafood, pescado',
    en: 'fish, seafood, salmon, tuna, cod, hake, haddock, pollock, tilapia, trout, sardine, anchovy, mackerel, herring, bass, bream, snapper, halibut, sole, swordfish, catfish, monkfish, whitefish, surimi, sushi, ceviche, worcestershire, caesar, mahi, flounder, lox, kipper, seabass, basa, dashi, fishcake, caviar, sashimi, nigiri',
    es: 'pescado, pez, salmon, atun, bonito, bacalao, merluza, tilapia, trucha, sardina, anchoa, boqueron, caballa, arenque, lubina, robalo, huachinango, lenguado, rape, surimi, sushi, ceviche, salsa inglesa, mojarra, mero, pescadilla, ventresca, emperador, rodaballo, cazon, panga, gula, cesar',
  },
  shellfish: {
    groupNames:
      'shellfish, seafood, crustaceans, molluscs, mollusks, marisco, crustaceos, moluscos',
    en: 'shellfish, seafood, shrimp, prawn, scampi, crab, crabmeat, lobster, crayfish, mussel, clam, oyster, scallop, squid, calamari, octopus, cuttlefish, surimi, paella, crustacean, mollusk, crawfish, langoustine, cockle',
    es: 'marisco, gamba, camaron, langostino, cigala, cangrejo, jaiba, langosta, mejillon, almeja, berberecho, ostra, ostion, vieira, calamar, chipiron, pulpo, sepia, surimi, paella, gambon, chirla, navaja, bogavante, centollo, callo de hacha, frutos del mar, aguachile',
    exceptions: 'oyster mushroom, seta de ostra',
  },
  sesame: {
    groupNames: 'sesame, sesamo, ajonjoli',
    en: 'sesame, tahini, hummus, houmous, halva, zaatar, baba ganoush, gomasio, everything bagel',
    es: 'sesamo, ajonjoli, tahini, tahin, tahina, hummus, humus, mole, pipian',
  },
  mustard: {
    groupNames: 'mustard, mostaza',
    en: 'mustard, dijon, vinaigrette, mayonnaise, curry, mayo',
    es: 'mostaza, dijon, vinagreta, mayonesa, curry, mahonesa',
  },
  celery: {
    groupNames: 'celery, apio',
    en: 'celery, celeriac, stock, broth, bouillon, mirepoix, soffritto',
    es: 'apio, apionabo, caldo, consome',
  },
  pork: {
    groupNames: 'pork, meat, red meat, cerdo, puerco, carne, carne roja',
    en: 'pork, ham, bacon, gammon, lard, prosciutto, pancetta, chorizo, salami, pepperoni, mortadella, sausage, hot dog, carnitas, gelatin, bratwurst, frankfurter, bologna, pate, boar',
    es: 'cerdo, puerco, chancho, cochinita, jamon, beicon, bacon, tocino, panceta, manteca, chorizo, salchichon, salami, fuet, morcilla, longaniza, mortadela, salchicha, chicharron, carnitas, gelatina, lechon, cochinillo, chistorra, butifarra, sobrasada, lacon',
    exceptions: PORK_SUBSTITUTES,
  },
  meat: {
    groupNames: 'meat, carne',
    en: 'meat, meatball, beef, steak, veal, lamb, mutton, venison, rabbit, chicken, turkey, duck, liver, jerky, hamburger, bolognese, meatloaf, sirloin, ribeye, brisket, bison, quail, goose, cheeseburger',
    es: 'carne, albondiga, ternera, res, vacuno, buey, bistec, solomillo, chuleta, cecina, cordero, venado, conejo, pollo, gallina, pechuga, pavo, pato, higado, boloñesa, arrachera, entrecot, picadillo, cabrito, codorniz',
    exceptions:
      'vegan chicken, meat free chicken, lambs lettuce, pollo vegetal, carne de soja, carne de soya',
  },
  honey: { groupNames: 'honey, miel', en: 'honey', es: 'miel' },
};
