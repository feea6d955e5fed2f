export const formatPercent = (ratio: number) =>
  Number.isFinite(ratio) ? `${(ratio * 100).toFixed(1)}%` : '–';

/** Aligns the first column left and the others right. */
export function formatTable(header: string[], rows: string[][]) {
  const widths = header.map((title, index) =>
    Math.max(title.length, ...rows.map((row) => row[index]?.length ?? 0)),
  );
  const padCell = (cell: string, index: number) =>
    index === 0 ? cell.padEnd(widths[index] ?? 0) : cell.padStart(widths[index] ?? 0);
  return [header, ...rows].map((row) => row.map(padCell).join('  ')).join('\n');
}
