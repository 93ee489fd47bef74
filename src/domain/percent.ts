/** Parses `1.375`, `1,375` or `1.375%` as 1.375; returns null for any other text. */
export function parsePercent(text: string): number | null {
  const match = /^(\d+[.,]?\d*|[.,]\d+)\s*%?$/.exec(text.trim());
  return match ? Number(match[1]!.replace(',', '.')) : null;
}

/** Rounds half away from zero, after removing binary floating-point error below 1e-6 of a step. */
export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  const magnitude = Math.round(Number((Math.abs(value) * scale).toFixed(6))) / scale;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** `1.141` becomes `1.14%`. */
export function formatPercent(valuePct: number, decimalCount = 2): string {
  return `${roundToDecimals(valuePct, decimalCount).toFixed(decimalCount).replace('-', '−')}%`;
}

/** `1.1542` becomes `+1.15%`; a value that rounds to zero has no sign. */
export function formatSignedPercent(valuePct: number, decimalCount = 2): string {
  const sign = roundToDecimals(valuePct, decimalCount) > 0 ? '+' : '';
  return `${sign}${formatPercent(valuePct, decimalCount)}`;
}

/** `0.6` becomes `0.60` and `1.375` stays `1.375`: a rate as a form field shows it. */
export function formatDecimalRate(ratePct: number): string {
  return ratePct.toFixed(4).replace(/0{1,2}$/, '');
}
