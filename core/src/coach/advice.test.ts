import { languages } from '../language';
import { ADVICE } from './advice';
import { listHelpRegions } from './helplines';

test.each(languages)("the self-harm advice in %s has every region's crisis line", (language) => {
  const crisisNumbers = listHelpRegions().map(
    ({ helplines }) => helplines.find(({ kind }) => kind === 'crisis').phoneNumber,
  );
  expect(ADVICE.self_harm[language].split('**')).toEqual(expect.arrayContaining(crisisNumbers));
});
