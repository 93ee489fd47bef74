export const STATEMENT_TABLES = `
CREATE TABLE statements (
  id TEXT PRIMARY KEY,
  venue_id TEXT NOT NULL REFERENCES venues ON DELETE CASCADE,
  period_start TEXT NOT NULL,
  period_end TEXT NOT NULL CHECK (period_end >= period_start),
  turnover_cents INTEGER NOT NULL CHECK (turnover_cents > 0),
  total_fees_cents INTEGER NOT NULL CHECK (total_fees_cents >= 0),
  transaction_count INTEGER NOT NULL CHECK (transaction_count > 0),
  benchmark_rate_pct REAL,
  benchmark_source TEXT
) STRICT;
CREATE INDEX statements_by_venue ON statements (venue_id, period_end);

CREATE TABLE statement_rails (
  statement_id TEXT NOT NULL REFERENCES statements ON DELETE CASCADE,
  kind TEXT NOT NULL,
  fees_cents INTEGER,
  sales_cents INTEGER,
  PRIMARY KEY (statement_id, kind)
) STRICT;
`;
