export const BRIEF_TABLES = `
CREATE TABLE briefs (
  venue_id TEXT PRIMARY KEY REFERENCES venues ON DELETE CASCADE,
  generated_text TEXT NOT NULL ,
  draft_text TEXT NOT NULL,
  polished_text TEXT,
  sections_json TEXT NOT NULL CHECK (json_valid(sections_json)),
  updated_at TEXT NOT NULL
) STRICT;
`;
