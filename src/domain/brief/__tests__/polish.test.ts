import { buildPolishPrompt, PolishError, validatePolishResponse } from '../polish';

test('builds a prompt of the figures and the text only', () => {
  expect(buildPolishPrompt('We pay 1.50%, or $750.', ['1.50%', '$750'])).toBe(
    'Figures:\n1.50%\n$750\n\nLetter:\nWe pay 1.50%, or $750.',
  );
});

test('trims a response that keeps the figures', () => {
  expect(validatePolishResponse('We pay 1.50%.', '\nOur rate is 1.50%.\n')).toBe(
    'Our rate is 1.50%.',
  );
});

test('treats a blank response as a refusal', () => {
  expect(() => validatePolishResponse('Hello', ' \n')).toThrow(new PolishError('REFUSED'));
});

test('rejects a response that changes a figure', () => {
  expect(() => validatePolishResponse('We pay 1.50%.', 'We pay 1.05%.')).toThrow(
    new PolishError('FIGURES_CHANGED'),
  );
});
