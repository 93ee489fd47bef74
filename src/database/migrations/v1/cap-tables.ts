// `edited_cap_table` has a row once the user edits the caps. Until then the bundled caps apply.
export const CAP_TABLES = `
CREATE TABLE edited_cap_table (
  id INTEGER PRIMARY KEY CHECK (id = 1)
) STRICT;

CREATE TABLE cap_rates (
  id TEXT PRIMARY KEY,
  table_id INTEGER NOT NULL DEFAULT 1 REFERENCES edited_cap_table ON DELETE CASCADE,
  rail TEXT NOT NULL,
  cap_pct REAL NOT NULL,
  cap_fixed_cents INTEGER,
  effective_from TEXT NOT NULL,
  note TEXT NOT NULL
) STRICT;
`;
