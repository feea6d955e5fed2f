export interface FoodFamily {
  /** What a user may type to mean the family. A wider name, such as "fruit", is in several. */
  groupNames: string;
  /** Members whose name need not contain the family's, in English and Spanish. */
  members: string;
  /** Phrases that contain a member or a group name but are not in the family. */
  exceptions?: string;
}

const LEGUMES = 'legumes, pulses, legumbres, leguminosas';
const NIGHTSHADES = 'nightshades, solanaceas';
const FRUIT = 'fruit, fruta';
const RED_MEAT = 'red meat, carne roja';
const PEPPERS = 'pepper, capsicum, paprika, pimiento, morron, piquillo, poblano, pimenton, pisto';

/** Families that users avoid by name, as comma-separated phrases. Model-labelled. */
export const FOOD_FAMILIES: FoodFamily[] = [
  {
    groupNames: 'mushroom, fungi, seta, hongo, champiñon',
    members:
      'mushroom, shiitake, shitake, portobello, portabella, cremini, porcini, chanterelle, enoki, maitake, shimeji, morel, truffle, seta, hongo, champiñon, boletus, niscalo, rebozuelo, girgola, trufa, huitlacoche',
  },
  {
    groupNames: `beans, frijol, alubia, judia, poroto, habichuela, ${LEGUMES}`,
    members:
      'bean, cannellini, borlotti, adzuki, fava, edamame, frijol, alubia, judia, judion, poroto, habichuela, caraota, haba, fabada',
    exceptions: 'coffee bean, vanilla bean',
  },
  {
    groupNames: `chickpea, garbanzo, ${LEGUMES}`,
    members: 'chickpea, garbanzo, hummus, houmous, humus, falafel, chana',
  },
  {
    groupNames: LEGUMES,
    members:
      'lentil, dal, dhal, pea, soy, soybean, tofu, tempeh, peanut, lupin, lenteja, guisante, arveja, chicharo, soja, soya, cacahuete, cacahuate, mani, altramuz',
  },
  {
    groupNames: 'onion, cebolla, allium, aliaceas',
    members:
      'onion, shallot, scallion, chive, leek, cebolla, cebolleta, cebollin, cebollino, cebollita, encebollado, chalota, puerro, sofrito, pico de gallo',
  },
  {
    groupNames: 'garlic, ajo, allium, aliaceas',
    members: 'garlic, aioli, ajo, ajillo, ajete, alioli',
  },
  {
    groupNames: `tomato, tomate, jitomate, ${NIGHTSHADES}`,
    members:
      'tomato, passata, marinara, ketchup, bolognese, shakshuka, tomate, jitomate, catsup, boloñesa, gazpacho, salmorejo, pisto, sofrito, pico de gallo',
  },
  // "Pepper" alone may also mean the spice, so it has no exceptions.
  { groupNames: 'pepper', members: PEPPERS },
  {
    groupNames: `bell pepper, pimiento, ${NIGHTSHADES}`,
    members: PEPPERS,
    exceptions: 'black pepper, white pepper, ground pepper',
  },
  {
    groupNames: `spicy, spicy food, chili, chilli, hot pepper, picante, comida picante, chile, aji, ${NIGHTSHADES}`,
    members:
      'spicy, chili, chilli, cayenne, jalapeño, habanero, chipotle, sriracha, tabasco, harissa, gochujang, kimchi, hot sauce, pepper flakes, picante, chile, aji, guindilla, cayena, salsa brava',
  },
  {
    groupNames: `potato, patata, papa, ${NIGHTSHADES}`,
    members: 'potato, french fries, hash brown, gnocchi, patata, papa, ñoqui, tortilla española',
    exceptions: 'sweet potato',
  },
  { groupNames: NIGHTSHADES, members: 'eggplant, aubergine, tomatillo, berenjena' },
  {
    groupNames: 'cruciferous, cruciferous vegetables, brassica, cruciferas',
    members:
      'broccoli, broccolini, cauliflower, cabbage, coleslaw, sauerkraut, kimchi, kale, brussels sprout, bok choy, pak choi, collard, arugula, radish, turnip, brocoli, brecol, coliflor, col, coles, repollo, lombarda, berza, chucrut, rucula, rabano, nabo',
  },
  {
    groupNames: 'greens, leafy greens, hoja verde, verdura de hoja, verdura de hoja verde',
    members:
      'spinach, kale, chard, lettuce, romaine, arugula, rocket, collard, watercress, salad greens, mixed greens, espinaca, acelga, lechuga, rucula, canonigo, berro, escarola, col rizada',
    exceptions:
      'green bean, green pea, green pepper, green onion, green olive, green apple, green tea',
  },
  {
    groupNames: 'squash, calabaza, zapallo',
    members:
      'squash, pumpkin, butternut, zucchini, courgette, calabaza, calabacin, calabacita, zapallo, auyama',
  },
  {
    groupNames: 'corn, maize, maiz',
    members:
      'corn, sweetcorn, cornmeal, cornflakes, cornstarch, popcorn, polenta, grits, nacho, maiz, elote, choclo, maicena, palomitas, arepa, tamal, totopo, pozole',
  },
  { groupNames: 'avocado, aguacate, palta', members: 'guacamole' },
  {
    groupNames: 'olives, aceituna, oliva',
    members: 'olive, kalamata, tapenade, aceituna',
    exceptions: 'olive oil, aceite de oliva',
  },
  {
    groupNames: `citrus, citrus fruit, citricos, ${FRUIT}`,
    members:
      'orange, lemon, lime, grapefruit, mandarin, tangerine, clementine, satsuma, yuzu, naranja, limon, lima, pomelo, toronja, mandarina, clementina',
    exceptions: 'lima bean',
  },
  {
    groupNames: `berries, frutos rojos, frutas del bosque, frutos del bosque, bayas, ${FRUIT}`,
    members:
      'berry, strawberry, blueberry, raspberry, blackberry, cranberry, currant, acai, frutos rojos, frutos del bosque, fresa, freson, frutilla, arandano, frambuesa, mora, zarzamora, grosella',
  },
  {
    groupNames: `stone fruit, fruta de hueso, ${FRUIT}`,
    members:
      'peach, nectarine, plum, prune, apricot, cherry, melocoton, durazno, nectarina, paraguayo, ciruela, albaricoque, chabacano, cereza',
    exceptions: 'cherry tomato, plum tomato, tomate cherry, jitomate cherry',
  },
  { groupNames: `melon, ${FRUIT}`, members: 'melon, cantaloupe, honeydew, watermelon, sandia' },
  {
    groupNames: `tropical fruit, fruta tropical, ${FRUIT}`,
    members:
      'banana, mango, pineapple, papaya, kiwi, guava, passion fruit, lychee, platano, piña, guayaba, maracuya',
  },
  {
    groupNames: FRUIT,
    members:
      'apple, pear, grape, raisin, fig, date, pomegranate, manzana, pera, uva, higo, datil, granada',
  },
  {
    groupNames: 'seeds, semillas',
    members:
      'seed, chia, flax, flaxseed, linseed, hemp, sesame, tahini, pepita, semilla, lino, linaza, pipa, sesamo, ajonjoli',
  },
  {
    groupNames: 'cheese, queso',
    members:
      'cheese, cheesy, feta, mozzarella, parmesan, cheddar, ricotta, mascarpone, brie, camembert, gouda, gruyere, emmental, provolone, pecorino, burrata, gorgonzola, roquefort, halloumi, paneer, cottage, queso, quesadilla, quesillo, requeson, ricota, parmesano, manchego, cotija',
  },
  {
    groupNames: `beef, ternera, res, carne de res, vacuno, ${RED_MEAT}`,
    members:
      'beef, steak, veal, sirloin, ribeye, brisket, oxtail, pastrami, hamburger, cheeseburger, bolognese, ternera, res, vacuno, buey, bistec, entrecot, arrachera, cecina, picadillo, carne picada, carne molida, boloñesa',
    exceptions: 'tuna steak, salmon steak, cauliflower steak',
  },
  {
    groupNames: RED_MEAT,
    members: 'lamb, mutton, venison, bison, goat meat, cordero, borrego, venado, cabrito',
  },
  {
    groupNames: 'poultry, aves, carne de ave',
    members: 'chicken, turkey, duck, goose, quail, pollo, gallina, pechuga, pavo, pato, codorniz',
  },
  {
    groupNames:
      'processed meat, cured meat, deli meat, cold cuts, embutidos, fiambres, carne procesada',
    members:
      'ham, bacon, sausage, salami, pepperoni, prosciutto, pastrami, hot dog, chorizo, mortadella, jamon, tocino, beicon, salchicha, salchichon, fuet, morcilla, longaniza, mortadela',
  },
  {
    groupNames: 'offal, organ meat, visceras, casqueria, menudencias',
    members:
      'liver, kidney, tripe, tongue, gizzard, sweetbread, pate, higado, riñon, callos, mondongo, lengua, molleja',
    exceptions: 'kidney bean',
  },
  {
    groupNames: 'alcohol',
    members:
      'wine, beer, cider, sherry, rum, brandy, vodka, whisky, sake, mirin, vino, cerveza, sidra, jerez, ron, coñac, tequila',
    exceptions:
      'wine vinegar, cider vinegar, sherry vinegar, vinagre de vino, vinagre de sidra, vinagre de jerez',
  },
];
