export interface ParagraphLine {
  /** Without the bullet. */
  text: string;
  isBullet: boolean;
}

const BULLET_PATTERN = /^\s*[•*-]\s+/;

function parseLine(line: string): ParagraphLine {
  return { text: line.replace(BULLET_PATTERN, ''), isBullet: BULLET_PATTERN.test(line) };
}

/** Splits plain `text` at its blank lines, and each paragraph into its lines. */
export function splitParagraphs(text: string): ParagraphLine[][] {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.split('\n').map(parseLine));
}
