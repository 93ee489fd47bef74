// A plan keeps its own copy of its inputs and lines, and `target_id` is no foreign key, so that it
// reads and exports the same after the menu or the payment mix changes. `previous_repriced_at` is
// the menu's `repriced_at` from before the plan was applied, which an undo restores.
export const PLAN_TABLES = `
CREATE TABLE plans (
  id TEXT PRIMARY KEY,
  menu_id TEXT NOT NULL REFERENCES menus ON DELETE CASCADE,
  inputs_json TEXT NOT NULL CHECK (json_valid(inputs_json)),
  uplift_pct REAL NOT NULL,
  weekly_target_cents INTEGER,
  weekly_revenue_change_cents INTEGER,
  raised_count INTEGER NOT NULL,
  line_count INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  applied_at TEXT,
  previous_repriced_at TEXT
) STRICT;
CREATE INDEX plans_by_menu ON plans (menu_id, created_at);

CREATE TABLE plan_lines (
  plan_id TEXT NOT NULL REFERENCES plans ON DELETE CASCADE,
  sort_index INTEGER NOT NULL,
  target_id TEXT NOT NULL,
  target_type TEXT NOT NULL,
  item_id TEXT NOT NULL,
  category TEXT NOT NULL,
  item_name TEXT NOT NULL,
  description TEXT,
  label TEXT,
  sku TEXT,
  weekly_volume INTEGER NOT NULL,
  old_price_cents INTEGER NOT NULL,
  new_price_cents INTEGER NOT NULL CHECK (new_price_cents BETWEEN 0 AND 999999),
  is_overridden INTEGER NOT NULL,
  PRIMARY KEY (plan_id, sort_index)
) STRICT;
`;
