import { readFile } from 'node:fs/promises';
import type { Endpoint } from '@mesura/core/contract/endpoint';
import { scanLabel } from '@mesura/core/contract/label';
import { renderLabelFrame } from '@mesura/dev-backend/labels/images';
import { sampleLabels } from '@mesura/dev-backend/labels/labels';
import { runScripts } from '@mesura/dev-backend/model/index';
import { getPlateImagePath } from '@mesura/dev-backend/plates/images';
import sharp from 'sharp';
import { listEndpoints } from '../../scripts/api-docs/listEndpoints';

const NUTRIENTS = { kcal: 1077, proteinG: 66, carbsG: 114, fatG: 40 };
const SUMMARY = {
  goal: 'fat_loss',
  target: { kcal: 2226, proteinG: 153, carbsG: 264, fatG: 62 },
  eaten: NUTRIENTS,
  remaining: { kcal: 1149, proteinG: 87, carbsG: 150, fatG: 22 },
  fasting: { targetHours: 16, elapsedHours: null, streakDays: 0 },
};
const COACH_CONTEXT = {
  summary: SUMMARY,
  language: 'en',
  units: 'metric',
  recentDays: [
    { date: '2027-01-06', targetKcal: 2226, eaten: NUTRIENTS, fastedHours: 16, weight: 84.3 },
  ],
};
const SCAN_FIX = {
  words: 'add broccoli',
  items: [{ id: 'item-1', name: 'White rice', grams: 150, edited: true }],
  removed: ['Salmon'],
};

const AI_INPUTS = {
  'POST /scan/photo': { note: '180 g rice', fix: SCAN_FIX },
  'POST /scan/label': {},
  'POST /scan/describe': { text: 'Salmon with 180 g rice', fix: SCAN_FIX },
  'POST /coach/messages': {
    ...COACH_CONTEXT,
    text: 'What is good for dinner?',
    turns: [{ role: 'user', text: 'Hello' }],
  },
  'POST /coach/review': COACH_CONTEXT,
  'POST /coach/check-in': {
    goal: 'fat_loss',
    averages: {
      fullDayCount: 6,
      eaten: { kcal: 2140, proteinG: 141 },
      target: { kcal: 2226, proteinG: 153 },
      meals: [{ slot: 'breakfast', kcal: 900, proteinG: 14 }],
    },
    fastDayCount: 5,
    weightChange: -0.4,
    restrictions: { diet: 'vegetarian', allergens: ['peanut'], avoidedFoods: ['kiwi'] },
  },
  'POST /ideas': {
    pantry: [{ name: 'Eggs', quantity: '6' }, 'Rice', 'Broccoli'],
    remaining: SUMMARY.remaining,
    slot: 'dinner',
    restrictions: { diet: 'vegetarian', allergens: ['peanut'], avoidedFoods: ['kiwi'] },
  },
  'POST /notifications': {
    summary: SUMMARY,
    units: 'metric',
    deliveries: [{ day: 'today', time: '18:30', isFasting: false }],
    recentTexts: ['Drink some water.'],
  },
};

/** One input per endpoint that passes the contract's validation. */
const SAMPLE_INPUTS = {
  ...AI_INPUTS,
  'DELETE /account': {},
  'GET /allowance': {},
  'POST /auth/apple': { identityToken: 'a.b.c', authorizationCode: 'code', nonce: 'nonce' },
  'POST /auth/apple/nonce': {},
  'POST /auth/device': {},
  'POST /auth/email': { email: 'ana@mesura.test', code: '123456' },
  'POST /auth/sign-out': {},
  'GET /config': {},
  'GET /health': {},
  'GET /subscription': {},
  'POST /subscription/app-store-notifications': { signedPayload: 'a.b.c' },
  'POST /subscription/orders': {},
  'POST /subscription/receipts': { store: 'app_store', token: 'a.b.c', takeOver: true },
  'GET /support/messages': { since: 0 },
  'POST /support/messages': { id: '6f1c1b0e-5a55-4c0e-9d0a-3b8f6f0c2a11', text: 'Hello' },
};

export const formatRoute = ({ method, path }: Endpoint) => `${method} ${path}`;

export const listAiEndpoints = () =>
  listEndpoints().filter((endpoint) => formatRoute(endpoint) in AI_INPUTS);

export function getSampleInput(endpoint: Endpoint): object {
  const input = SAMPLE_INPUTS[formatRoute(endpoint)];
  if (!input) throw new Error(`Expected SAMPLE_INPUTS to have the key "${formatRoute(endpoint)}"`);
  return input;
}

let labelPhoto: Promise<Buffer> | undefined;

/** A photo that the scripted model recognises on that endpoint. */
export function loadSamplePhoto({ path }: Endpoint) {
  if (path !== scanLabel.path) return readFile(getPlateImagePath('salmon'));
  const svg = Buffer.from(renderLabelFrame(sampleLabels[0]));
  labelPhoto ??= sharp(svg).resize({ height: 1024 }).jpeg().toBuffer();
  return labelPhoto;
}

/** Query and multipart fields are text, so any other value is sent as JSON. */
export const convertToTextFields = (input: object): Record<string, string> =>
  Object.fromEntries(
    Object.entries(input)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, typeof value === 'string' ? value : JSON.stringify(value)]),
  );

/** Encodes `input` as `endpoint` expects it and sends it as `user`, who comes from `createApiUser`. */
export async function callEndpoint(
  user,
  endpoint: Endpoint,
  input = getSampleInput(endpoint),
  headers = {},
) {
  const { method, path, file } = endpoint;
  const fields = convertToTextFields(input);
  if (file)
    return user.upload(path, { ...fields, [file.field]: await loadSamplePhoto(endpoint) }, headers);
  if (method === 'POST') return user.post(path, input, headers);
  return user.sendRequest(method, `${path}?${new URLSearchParams(fields)}`, undefined, headers);
}

/** Makes the scripted `model` answer every request as it answered its first, if it has had one. */
export async function repeatFirstReply(model) {
  if (model.requests.length > 0) model.always(await runScripts(model.requests[0]));
}
