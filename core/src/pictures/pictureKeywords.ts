import type { FoodKind } from '../foodKinds';

/**
 * Model-labelled English and Spanish keywords of each picture, comma-separated. Prepared foods
 * precede ingredients because the earlier match wins: "apple pie" is a pie.
 */
export const PICTURE_KEYWORDS = {
  pizza: { pizza: 'pizza' },
  sandwich: {
    burger: 'burger, hamburger, cheeseburger, hamburguesa',
    hotDog: 'hot dog, perrito caliente',
    taco: 'taco, quesadilla, fajita',
    burrito: 'burrito, wrap, enchilada, shawarma',
    sandwich: 'sandwich, bocadillo, panini',
  },
  soup: {
    noodles: 'ramen, pho',
    stew: 'soup, stew, broth, chowder, chili con carne, sopa, guiso, estofado, caldo, potaje, gazpacho, pozole',
  },
  salad: { salad: 'salad, coleslaw, ensalada, ensaladilla' },
  sauce: {
    avocado: 'guacamole',
    tomato: 'ketchup, catsup, marinara',
    honey: 'syrup, sirope, jarabe',
    bowl: 'sauce, dressing, dip, gravy, hummus, mayonnaise, salsa, aderezo, mayonesa',
  },
  dish: {
    sushi: 'sushi, sashimi, maki, nigiri',
    curry: 'curry, masala, dal',
    paella: 'paella, risotto, stir fry, casserole, cazuela',
    dumpling: 'dumpling, gyoza, empanada, empanadilla, samosa',
    tamale: 'tamale, tamal',
    fries: 'french fries, potato fries, chips, patatas fritas, papas fritas',
  },
  sweet: {
    iceCream: 'ice cream, gelato, sorbet, helado, sorbete',
    cake: 'cake, cheesecake, tiramisu, pastel, tarta, bizcocho',
    pie: 'pie, tart, quiche, pay',
    cookie: 'cookie, biscuit, cracker, wafer, galleta',
    cupcake: 'cupcake, muffin, magdalena',
    doughnut: 'doughnut, donut, dona, rosquilla, churro',
    custard: 'custard, pudding, flan, natillas, pudin',
    honey: 'honey, jam, marmalade, miel, mermelada, dulce de leche, cajeta',
    chocolate: 'chocolate, brownie, cocoa, cacao',
    candy: 'candy, sugar, gummy, caramelo, azucar, gominola',
  },
  coffee: {
    tea: 'tea, matcha, chai, te, infusion',
    coffee: 'coffee, latte, espresso, cappuccino, cafe, capuchino',
  },
  alcohol: {
    beer: 'beer, ale, lager, cider, cerveza, sidra',
    wine: 'wine, champagne, vino, cava, sangria',
    cocktail: 'mojito, margarita, daiquiri, pina colada',
    spirits: 'whisky, whiskey, rum, vodka, gin, tequila, ron, ginebra',
  },
  drink: {
    juice: 'juice, lemonade, zumo, jugo, limonada',
    soda: 'soda, cola, smoothie, shake, milkshake, refresco, batido, licuado',
    milk: 'milk, leche',
    water: 'water, agua',
  },
  fat: {
    olive: 'oil, olive, aceite, aceituna',
    butter: 'butter, margarine, ghee, mantequilla, margarina',
  },
  bread: {
    pancakes: 'pancake, crepe, tortita, panqueque',
    waffle: 'waffle, gofre',
    croissant: 'croissant, pastry, cruasan',
    bagel: 'bagel',
    baguette: 'baguette, bolillo',
    flatbread: 'flatbread, tortilla, pita, naan, roti, arepa',
    bread: 'bread, toast, bun, pan, tostada, panecillo',
  },
  grain: {
    bowl: 'oats, oatmeal, porridge, cereal, granola, muesli, avena',
    noodles: 'noodles, udon, soba, fideos',
    pasta: 'pasta, spaghetti, macaroni, penne, lasagna, ravioli, espagueti, macarrones, lasana',
    rice: 'rice, arroz',
    grain: 'quinoa, couscous, barley, wheat, bulgur, flour, cuscus, cebada, trigo, harina',
  },
  egg: {
    friedEgg: 'fried egg, scrambled egg, omelet, omelette, huevo frito, huevo revuelto, tortilla',
    egg: 'egg, huevo',
  },
  dairy: {
    bowl: 'yogurt, yoghurt, skyr, cottage cheese, yogur, requeson',
    cheese: 'cheese, cheddar, mozzarella, parmesan, feta, brie, queso, parmesano',
    butter: 'butter, mantequilla',
  },
  fish: {
    shrimp: 'shrimp, prawn, gamba, camaron, langostino',
    crab: 'crab, lobster, cangrejo, langosta',
    squid: 'squid, octopus, calamari, calamar, pulpo',
    oyster: 'oyster, mussel, clam, scallop, ostra, mejillon, almeja',
    fish: 'fish, salmon, tuna, cod, sardine, pescado, atun, bacalao, merluza, sardina',
  },
  poultry: { drumstick: 'chicken, turkey, duck, pollo, pavo, pato' },
  meat: {
    bacon: 'bacon, ham, prosciutto, tocino, beicon, panceta, jamon',
    hotDog: 'sausage, frankfurter, salchicha, chorizo',
    meatOnBone: 'ribs, lamb, costilla, cordero',
    steak: 'steak, beef, pork, meat, bistec, ternera, cerdo, carne',
  },
  legume: {
    peas: 'peas, green beans, edamame, guisantes, chicharos, arvejas, judias verdes, ejotes',
    beans: 'beans, lentils, chickpeas, frijoles, alubias, judias, lentejas, garbanzos',
  },
  nut: {
    peanuts: 'peanut, peanut butter, cacahuete, cacahuate, mani',
    chestnut: 'nut, almond, walnut, hazelnut, pecan, chestnut, nuez, almendra, avellana, castana',
  },
  vegetable: {
    sweetPotato: 'sweet potato, yam, boniato, camote, batata',
    potato: 'potato, hash browns, patata, papa',
    tomato: 'tomato, tomate, jitomate',
    broccoli: 'broccoli, cauliflower, brocoli, coliflor',
    carrot: 'carrot, zanahoria',
    corn: 'corn, maiz, elote, choclo',
    cucumber: 'cucumber, zucchini, pickle, pepino, calabacin, calabacita, pepinillo',
    eggplant: 'eggplant, aubergine, berenjena',
    mushroom: 'mushroom, champinon, seta, hongo',
    chili: 'chili, chile, jalapeno',
    bellPepper: 'pepper, pimiento',
    onion: 'onion, shallot, leek, cebolla, puerro',
    leafyGreen: 'lettuce, spinach, kale, cabbage, chard, lechuga, espinaca, col, repollo, acelga',
    garlic: 'garlic, ajo',
    herb: 'basil, parsley, cilantro, arugula, albahaca, perejil, rucula',
  },
  fruit: {
    avocado: 'avocado, aguacate, palta',
    banana: 'banana, plantain, platano, banano',
    apple: 'apple, manzana',
    pear: 'pear, pera',
    orange: 'orange, tangerine, mandarin, clementine, grapefruit, naranja, mandarina, pomelo',
    strawberry: 'strawberry, raspberry, fresa, frutilla, frambuesa',
    blueberries: 'blueberry, blackberry, berry, arandano, mora, frutos rojos',
    grapes: 'grape, raisin, uva, pasa',
    watermelon: 'watermelon, sandia',
    melon: 'melon, cantaloupe, honeydew',
    pineapple: 'pineapple, pina',
    mango: 'mango, papaya',
    peach: 'peach, apricot, nectarine, melocoton, durazno, albaricoque',
    cherries: 'cherry, cereza',
    kiwi: 'kiwi',
    coconut: 'coconut, coco',
    lemon: 'lemon, lime, limon, lima',
  },
} satisfies Partial<Record<FoodKind, Record<string, string>>>;

/** The picture of a food whose name has no keyword. */
export const KIND_PICTURES = {
  dish: 'plate',
  poultry: 'drumstick',
  meat: 'steak',
  fish: 'fish',
  egg: 'egg',
  dairy: 'milk',
  grain: 'grain',
  bread: 'bread',
  legume: 'beans',
  vegetable: 'leafyGreen',
  salad: 'salad',
  fruit: 'apple',
  nut: 'peanuts',
  soup: 'stew',
  sandwich: 'sandwich',
  pizza: 'pizza',
  sauce: 'jar',
  fat: 'butter',
  sweet: 'cake',
  snack: 'popcorn',
  drink: 'soda',
  coffee: 'coffee',
  alcohol: 'cocktail',
  packaged: 'can',
} as const satisfies Record<FoodKind, string>;

type KeywordGroups = typeof PICTURE_KEYWORDS;

export type FoodPictureName =
  | { [Kind in keyof KeywordGroups]: keyof KeywordGroups[Kind] }[keyof KeywordGroups]
  | (typeof KIND_PICTURES)[FoodKind];
