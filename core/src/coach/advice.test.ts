import { languages } from '../language';
import { ADVICE, findAdviceTopic } from './advice';
import { listHelpRegions } from './helplines';

test.each(languages)('finds the advice at the start of a reply in %s', (language) => {
  expect(findAdviceTopic(`${ADVICE.medical[language]}\n\nReply`)).toBe('medical');
});

test('finds no advice in an ordinary reply', () => {
  expect(findAdviceTopic('Have the salmon.')).toBeUndefined();
});

test.each(languages)("the self-harm advice in %s has every region's crisis line", (language) => {
  const crisisNumbers = listHelpRegions().map(
    ({ helplines }) => helplines.find(({ kind }) => kind === 'crisis').phoneNumber,
  );
  expect(ADVICE.self_harm[language].split('**')).toEqual(expect.arrayContaining(crisisNumbers));
});
