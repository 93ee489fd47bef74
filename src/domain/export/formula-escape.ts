// Both patterns skip leading apostrophes, so that the text `'=1` and the escaped `=1` stay distinct.
const FORMULA_START = /^'*[=+\-@\t\r]/;
const ESCAPED_FORMULA_START = /^'+[=+\-@\t\r]/;

/** Prefixes an apostrophe to `text` when a spreadsheet would evaluate it as a formula. */
export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

/** The inverse of `escapeFormula`. Text such as `'Nduja` keeps its apostrophe. */
export function unescapeFormula(text: string): string {
  return ESCAPED_FORMULA_START.test(text) ? text.slice(1) : text;
}
