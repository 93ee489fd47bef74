export const MENU_TABLES = `
CREATE TABLE menus (
  id TEXT PRIMARY KEY,
  venue_id TEXT NOT NULL REFERENCES venues ON DELETE CASCADE,
  name TEXT NOT NULL,
  source TEXT NOT NULL,
  footer_line TEXT NOT NULL DEFAULT '',
  repriced_at TEXT,
  updated_at TEXT NOT NULL
) STRICT;
CREATE INDEX menus_by_venue ON menus (venue_id);

CREATE TABLE menu_items (
  id TEXT PRIMARY KEY,
  menu_id TEXT NOT NULL REFERENCES menus ON DELETE CASCADE,
  category TEXT NOT NULL,
  name TEXT NOT NULL,
  description TEXT,
  sku TEXT,
  price_cents INTEGER NOT NULL CHECK (price_cents BETWEEN 0 AND 999999),
  weekly_volume INTEGER NOT NULL CHECK (weekly_volume >= 0),
  sort_index INTEGER NOT NULL
) STRICT;
CREATE INDEX menu_items_by_menu ON menu_items (menu_id, sort_index);

CREATE TABLE variants (
  id TEXT PRIMARY KEY,
  item_id TEXT NOT NULL REFERENCES menu_items ON DELETE CASCADE,
  label TEXT NOT NULL,
  sku TEXT,
  price_cents INTEGER NOT NULL CHECK (price_cents BETWEEN 0 AND 999999),
  weekly_volume INTEGER NOT NULL CHECK (weekly_volume >= 0),
  sort_index INTEGER NOT NULL
) STRICT;
CREATE INDEX variants_by_item ON variants (item_id, sort_index);

CREATE TABLE extras (
  id TEXT PRIMARY KEY,
  item_id TEXT NOT NULL REFERENCES menu_items ON DELETE CASCADE,
  label TEXT NOT NULL,
  price_cents INTEGER NOT NULL CHECK (price_cents BETWEEN 0 AND 999999),
  weekly_volume INTEGER NOT NULL CHECK (weekly_volume >= 0),
  sort_index INTEGER NOT NULL
) STRICT;
CREATE INDEX extras_by_item ON extras (item_id, sort_index);
`;
