const ENGLISH_NUMERALS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const SPANISH_HUNDREDS =
  'doscient trescient cuatrocient quinient seiscient setecient ochocient novecient'.split(' ');

/** Rewrites "1,000", "1k", "eight hundred" and "ochocientas" as plain digits. */
export function normalizeNumbers(text: string): string {
  return text
    .replace(/\b(\d{1,2})[., ](\d{3})(?!\d)/g, '$1$2')
    .replace(
      /\b(\d+)(?:[.,](\d))?k\b/g,
      (_, thousands, hundreds = '0') => `${thousands}${hundreds}00`,
    )
    .replace(/\b(\d{1,2}) hundred\b/g, (_, hundreds) => `${hundreds}00`)
    .replace(/\b([a-z]+)[ -]hundred\b/g, (match, numeral) =>
      ENGLISH_NUMERALS.includes(numeral) ? `${ENGLISH_NUMERALS.indexOf(numeral) + 1}00` : match,
    )
    .replace(/\b([a-z]+ient)[ao]s\b/g, (match, stem) =>
      SPANISH_HUNDREDS.includes(stem) ? `${SPANISH_HUNDREDS.indexOf(stem) + 2}00` : match,
    )
    .replace(
      /\b(?:(two|three|four|dos|tres|cuatro|[2-9]|\d\d) )?(?:thousand|mil)\b(?: (?:and )?(\d{3})\b)?/g,
      (match, multiplier, hundreds = '000') =>
        // Several thousands exceed the threshold, so only their hundreds must be hidden.
        multiplier ? match.replaceAll(' ', '_') : `1${hundreds}`,
    );
}
