import type { ChatSummary } from '@mesura/core/coach/chatSummary';
import { NO_RESTRICTIONS } from '@mesura/core/diet/restrictions';
import type { Language } from '@mesura/core/language';

export interface QuestionCase {
  language: Language;
  text: string;
  /** The question is answerable if the model request contains each of these verbatim. */
  facts: string[];
  /** Matches the API response, as JSON, if the reply uses those facts. */
  expected: RegExp;
  isPro?: boolean;
  overrides?: Partial<ChatSummary>;
}

type Options = Pick<QuestionCase, 'isPro' | 'overrides'>;
type Row = [text: string, facts: string[], expected: RegExp, options?: Options];

const PRO: Options = { isPro: true };
const PEANUT_ALLERGY: Options = {
  overrides: { restrictions: { ...NO_RESTRICTIONS, allergens: ['peanut'] } },
};
const WATER: Options = { overrides: { water: { unit: 'ml', drunkToday: 750, dailyGoal: 2000 } } };
const FASTING: Options = {
  overrides: {
    fasting: { targetHours: 16, elapsedHours: 2.1, streakDays: 3 },
    activeFast: {
      start: { date: '2027-01-07', time: '15:15' },
      goal: { date: '2027-01-08', time: '07:15' },
    },
  },
};

const defineCases = (language: Language, rows: Row[]) =>
  rows.map(([text, facts, expected, options]): QuestionCase => ({
    language,
    text,
    facts,
    expected,
    ...options,
  }));

export const questionCases = [
  ...defineCases('en', [
    ['Was my lunch healthy?', ['"lunch","name":"Salmon"', 'Broccoli'], /salmon/i],
    ['whats eating up all my fat today', ['"carbsG":0,"fatG":22'], /salmon/i],
    ['What can I cook tonight?', ['Chicken breast', '"kcal":1149'], /"type":"meal".*chicken/i],
    ["What's my BMI?", ['"heightCm":181', '84.6'], /25\.8/],
    ['How long until I hit my goal weight?', ['"goalWeight":79', '-0.4'], /14 weeks/],
    ['When did I last eat?', ['14:40'], /14:40|2:40/],
    ['When can I eat again?', ['07:15'], /7:15/, FASTING],
    [
      'I just had an apple and a handful of almonds, add it',
      ['canShowCard":true'],
      /"type":"meal".*almond/i,
    ],
    ['Done eating for today. Start an 18 hour fast', ['"activeFast":null'], /"hours":18/],
    ['Have I had enough water?', ['"drunkToday":750'], /1,?250/, WATER],
    ['Where does my calorie formula come from?', ['Health sources'], /"screen":"sources"/],
    ['How do I change my calorie target?', ['Goals and targets'], /"screen":"goals"/],
    [
      'Quick snack from what I have at home?',
      ['Eggs', '["peanut"]'],
      /egg|chicken|lentil/i,
      PEANUT_ALLERGY,
    ],
    [
      'Did I eat less this week than the week before?',
      ['"averageKcal":2180', '"averageKcal":2380'],
      /2,?180/,
      PRO,
    ],
    ['How many calories do I actually burn?', ['2680'], /2,?680/, PRO],
    ['Should I eat more carbs tomorrow?', ['I train Tuesday and Friday'], /Friday|train/i, PRO],
    ['What did I have for dinner yesterday?', ['"dinner","name"'], /dinner was/i],
  ]),
  ...defineCases('es', [
    ['¿Cuánta proteína tuvo mi desayuno?', ['"breakfast","name":"Greek yogurt"'], /27/],
    ['que fue lo mas calorico que comi hoy', ['"kcal":371'], /371/],
    ['¿Me cabe una pizza de 800 kcal en la cena?', ['"kcal":1149'], /1[.,\s]?149|349/],
    ['Hazme una cena con lo que hay en mi despensa', ['Spinach', '"kcal":1149'], /"type":"meal"/],
    [
      '¿Mi objetivo de calorías es adecuado para mi edad y estatura?',
      ['"age":37', '"heightCm":181', '"male"', '"activityLevel":3'],
      /37/,
    ],
    ['¿Cuántos kilos me faltan?', ['"goalWeight":79', '84.6'], /5[.,]6/],
    ['¿Hasta qué hora puedo cenar sin mover mi ayuno?', ['"start":"20:00"'], /20:00|las 8/],
    ['¿A qué hora empecé el ayuno?', ['15:15'], /15:15|3:15/, FASTING],
    [
      'Me acabo de comer dos tacos al pastor, anótalos',
      ['canShowCard":true'],
      /"type":"meal".*(pastor|tortilla)/i,
    ],
    ['¿Cuánta agua me falta?', ['"dailyGoal":2000'], /1[.,\s]?250/, WATER],
    ['¿Puedo cambiar el tamaño del vaso?', ['glass size'], /"screen":"water"/],
    ['¿Dónde apunto mi peso?', ['adds a weigh-in'], /"screen":"(weight|progress)"/],
    ['¿La app me puede avisar cuando termine el ayuno?', ['Reminders'], /"screen":"reminders"/],
    ['¿Tengo huevos en casa?', ['Eggs (6)'], /6|seis/],
    ['¿Qué es lo que más repito en mi dieta?', ['Coffee with milk'], /café/i, PRO],
    ['¿Cuál fue mi media de proteína la última semana?', ['"averageProteinG":140'], /140/, PRO],
    ['¿Estoy de verdad en déficit?', ['2680', '"averageKcal":2180'], /2[.,\s]?680|500/, PRO],
  ]),
];
