export type BarcodeProblem = 'notDigits' | 'length' | 'checkDigit';
export type ParsedBarcode = { ok: true; barcode: string } | { ok: false; problem: BarcodeProblem };

const GTIN_LENGTHS = [8, 12, 13, 14];

/** GS1's modulo-10 check: from the right, digits weigh 1, 3, 1, 3… */
function checksOut(digits: string): boolean {
  const total = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 ? 3 : 1), 0);
  return total % 10 === 0;
}

/** UPC-E leaves out a run of zeros; its last data digit says where. */
function expandUpcE(code: string): string {
  const [body, marker, check] = [code.slice(0, 6), Number(code[6]), code.slice(7)];
  if (marker <= 2) return `${body.slice(0, 3)}${marker}0000${body.slice(3)}${check}`;
  if (marker <= 4) return `${body.slice(0, marker + 1)}00000${body.slice(marker + 1)}${check}`;
  return `${body}0000${marker}${check}`;
}

function readings(digits: string): string[] {
  if (digits.length !== 8) return [digits];
  if (digits.startsWith('0')) return [expandUpcE(digits), digits];
  return digits.startsWith('1') ? [digits, expandUpcE(digits)] : [digits];
}

function shortestSpelling(gtin: string): string {
  const significant = gtin.replace(/^0+/, '');
  return significant.length === 8 ? significant : significant.padStart(12, '0');
}

/** One key for a product, whether it was scanned or typed as UPC-A, UPC-E, EAN-8, EAN-13 or GTIN-14. */
export function parseBarcode(text: string): ParsedBarcode {
  const digits = text.normalize('NFKC').replace(/[\s-]/g, '');
  if (/\D/.test(digits)) return { ok: false, problem: 'notDigits' };
  if (!GTIN_LENGTHS.includes(digits.length)) return { ok: false, problem: 'length' };
  const gtin = readings(digits).find(checksOut);
  return gtin
    ? { ok: true, barcode: shortestSpelling(gtin) }
    : { ok: false, problem: 'checkDigit' };
}
