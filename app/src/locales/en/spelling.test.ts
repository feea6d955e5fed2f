import { en } from '.';

const BRITISH_FORMS =
  /\b(\w*(metre|litre|fibre|centre)s?|\w*(colo|favo|flavo)ur\w*|cancell(ed|ing)|(recogn|organ|personal|custom)is\w+|yoghurt|torch)\b/i;

const listStrings = (value) =>
  typeof value === 'string' ? [value] : Object.values(value).flatMap(listStrings);

test('English uses American spelling, except for the specified scan failure message', () => {
  const britishStrings = listStrings(en).filter((text) => BRITISH_FORMS.test(text));
  expect(britishStrings).toEqual([en.scan.failure.unrecognized]);
});
