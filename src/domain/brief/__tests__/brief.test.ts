import {
  applyPolish,
  createBrief,
  editBrief,
  getBriefText,
  isBriefEdited,
  isBriefOutdated,
  markBriefCurrent,
  resolveBrief,
  toggleSection,
  undoPolish,
} from '../brief';
import { BRIEF_SECTIONS } from '../sections';
import { buildPosition } from './build-position';

const position = buildPosition();
const changedPosition = buildPosition({ statement: { totalFeesCents: 250_000 } });
const brief = createBrief(position, ['EFFECTIVE_RATE']);
const editedBrief = editBrief(brief, 'Typed');

describe('resolveBrief', () => {
  test('starts with every section', () => {
    expect(resolveBrief(null, position).sections).toEqual(BRIEF_SECTIONS);
  });

  test('rewrites an unedited brief from current figures', () => {
    expect(resolveBrief(brief, changedPosition)).toEqual(
      createBrief(changedPosition, ['EFFECTIVE_RATE']),
    );
  });

  test('keeps an edited brief', () => {
    expect(resolveBrief(editedBrief, changedPosition)).toBe(editedBrief);
  });
});

describe('isBriefOutdated', () => {
  test('is true after a figure of a selected section changes', () => {
    expect(isBriefOutdated(editedBrief, changedPosition)).toBe(true);
  });

  test('is false after a figure of another section changes', () => {
    const otherPosition = buildPosition({ venue: { acquirerMarginPct: 0.2 } });

    expect(isBriefOutdated(editedBrief, otherPosition)).toBe(false);
  });

  test('is false once the brief is marked current', () => {
    const keptBrief = markBriefCurrent(editedBrief, changedPosition);

    expect(isBriefOutdated(keptBrief, changedPosition)).toBe(false);
  });
});

describe('a polish', () => {
  const polishedBrief = applyPolish(brief, 'Polished');

  test('counts as an edit', () => {
    expect(isBriefEdited(polishedBrief)).toBe(true);
  });

  test('is undone to the text before it', () => {
    const twicePolishedBrief = applyPolish(polishedBrief, 'Polished again');

    expect(getBriefText(undoPolish(twicePolishedBrief))).toBe('Polished');
  });

  test('cannot be undone over text that was typed after it', () => {
    expect(getBriefText(undoPolish(editBrief(polishedBrief, 'Typed')))).toBe('Typed');
  });
});

test.each([
  [[], ['SAVINGS']],
  [['REQUESTS', 'SAVINGS'], ['REQUESTS']],
])('toggling SAVINGS in %j gives %j', (sections, expectedSections) => {
  expect(toggleSection(sections, 'SAVINGS')).toEqual(expectedSections);
});
