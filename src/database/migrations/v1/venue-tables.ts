export const VENUE_TABLES = `
CREATE TABLE venues (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  mode TEXT NOT NULL,
  currency TEXT NOT NULL,
  gst_inclusive INTEGER NOT NULL,
  monthly_card_turnover_cents INTEGER NOT NULL CHECK (monthly_card_turnover_cents >= 0),
  acquirer_margin_pct REAL,
  dual_network_share_pct REAL NOT NULL DEFAULT 90,
  is_routing_enabled INTEGER NOT NULL DEFAULT 0,
  has_opted_into_caps INTEGER NOT NULL DEFAULT 0,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;

CREATE TABLE payment_mixes (
  venue_id TEXT PRIMARY KEY REFERENCES venues ON DELETE CASCADE,
  average_transaction_cents INTEGER NOT NULL CHECK (average_transaction_cents > 0),
  pricing_plan TEXT NOT NULL,
  is_estimate INTEGER NOT NULL
) STRICT;

CREATE TABLE payment_rails (
  venue_id TEXT NOT NULL REFERENCES payment_mixes ON DELETE CASCADE,
  kind TEXT NOT NULL,
  share_pct REAL NOT NULL,
  rate_pct REAL NOT NULL,
  fixed_fee_cents INTEGER NOT NULL,
  surchargeable INTEGER NOT NULL,
  PRIMARY KEY (venue_id, kind)
) STRICT;
`;
