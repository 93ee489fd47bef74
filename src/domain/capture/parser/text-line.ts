/** Pixels from the top left of the upright image. */
export interface Point {
  x: number;
  y: number;
}

/** One line of recognised text. */
export interface TextLine {
  text: string;
  /** From 0 to 1. */
  confidence: number;
  /** Four points, clockwise from the top left of the text. */
  corners: readonly Point[];
}
