const MIN_RANGE_LENGTH = 3;

interface NamedWeekday {
  weekday: number;
  shortName: string;
}

/** Joins `weekdays` in the given order, with consecutive ones as a range: "Mon–Wed, Fri". */
export function formatWeekdays(weekdays: NamedWeekday[]) {
  const nameGroups: string[][] = [];
  weekdays.forEach(({ weekday, shortName }, index) => {
    const isConsecutive = weekdays[index - 1]?.weekday === (weekday - 1 || 7);
    if (isConsecutive) nameGroups.at(-1)?.push(shortName);
    else nameGroups.push([shortName]);
  });
  return nameGroups
    .flatMap((names) => (names.length < MIN_RANGE_LENGTH ? names : `${names[0]}–${names.at(-1)}`))
    .join(', ');
}
