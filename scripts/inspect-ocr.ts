// Usage: npm run -s inspect:ocr -- FILE.json
// Prints the price candidates of a JSON array of recognised lines.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { array, number, object, string } from 'yup';

import { parsePriceCandidates } from '@/domain/capture/parser/parse-price-candidates';

const pointSchema = object({ x: number().required(), y: number().required() });
const linesSchema = array(
  object({
    text: string().defined(),
    confidence: number().required(),
    corners: array(pointSchema).length(4).required(),
  }),
)
  .required()
  .typeError('FILE.json must hold an array of { text, confidence, corners }');

function inspectFile(filePath: string | undefined) {
  if (!filePath) throw new Error('Usage: npm run -s inspect:ocr -- FILE.json');
  // npm runs scripts in the project root, and gives the caller's directory as INIT_CWD.
  const json = readFileSync(path.resolve(process.env.INIT_CWD ?? '', filePath), 'utf8');
  const lines = linesSchema.validateSync(JSON.parse(json), { strict: true });
  console.log(JSON.stringify(parsePriceCandidates(lines), null, 2));
}

try {
  inspectFile(process.argv[2]);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
