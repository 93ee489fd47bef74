import type { Brief } from '@/domain/brief/brief';
import type { BriefSection } from '@/domain/brief/sections';
import type { Transaction } from './database';

type BriefRow = Omit<Brief, 'sections'> & { sectionsJson: string };

/** Returns null until the owner has changed the venue's brief. */
export async function findBrief(transaction: Transaction, venueId: string): Promise<Brief | null> {
  const [row] = await transaction.query<BriefRow>(
    `SELECT generated_text AS generatedText, draft_text AS draftText,
       polished_text AS polishedText, sections_json AS sectionsJson
     FROM briefs WHERE venue_id = ?`,
    [venueId],
  );
  if (!row) return null;
  const { sectionsJson, ...texts } = row;
  return { ...texts, sections: JSON.parse(sectionsJson) as BriefSection[] };
}

export function saveBrief(transaction: Transaction, venueId: string, brief: Brief) {
  return transaction.execute(
    `INSERT OR REPLACE INTO briefs
       (venue_id, generated_text, draft_text, polished_text, sections_json, updated_at)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [
      venueId,
      brief.generatedText,
      brief.draftText,
      brief.polishedText,
      JSON.stringify(brief.sections),
      transaction.timestamp,
    ],
  );
}
