import { writeLetter } from './letter';
import type { NegotiatingPosition } from './position';
import { BRIEF_SECTIONS, type BriefSection } from './sections';

export interface Brief {
  sections: readonly BriefSection[];
  /** The letter as the app last wrote it. Comparing with it detects edits and changed figures. */
  generatedText: string;
  draftText: string;
  /** Shown in place of `draftText`, which is kept for undo. */
  polishedText: string | null;
}

export function createBrief(
  position: NegotiatingPosition,
  sections: readonly BriefSection[],
): Brief {
  const text = writeLetter(position, sections);
  return { sections, generatedText: text, draftText: text, polishedText: null };
}

export function getBriefText(brief: Brief): string {
  return brief.polishedText ?? brief.draftText;
}

/** Returns whether `brief` holds typed or polished text that a rewrite would lose. */
export function isBriefEdited(brief: Brief): boolean {
  return brief.polishedText !== null || brief.draftText !== brief.generatedText;
}

/** Returns the brief to show: an edited one as it was saved, any other from current figures. */
export function resolveBrief(savedBrief: Brief | null, position: NegotiatingPosition): Brief {
  if (savedBrief && isBriefEdited(savedBrief)) return savedBrief;
  return createBrief(position, savedBrief?.sections ?? BRIEF_SECTIONS);
}

export function isBriefOutdated(brief: Brief, position: NegotiatingPosition): boolean {
  return brief.generatedText !== writeLetter(position, brief.sections);
}

/** Keeps the text of an outdated `brief`, which counts as current until the figures change again. */
export function markBriefCurrent(brief: Brief, position: NegotiatingPosition): Brief {
  return { ...brief, generatedText: writeLetter(position, brief.sections) };
}

/** Ends the undo of a polish, which would otherwise discard the typed `text`. */
export function editBrief(brief: Brief, text: string): Brief {
  return { ...brief, draftText: text, polishedText: null };
}

export function applyPolish(brief: Brief, polishedText: string): Brief {
  return { ...brief, draftText: getBriefText(brief), polishedText };
}

export function undoPolish(brief: Brief): Brief {
  return { ...brief, polishedText: null };
}

export function toggleSection(
  sections: readonly BriefSection[],
  section: BriefSection,
): BriefSection[] {
  return sections.includes(section)
    ? sections.filter((candidate) => candidate !== section)
    : [...sections, section];
}
