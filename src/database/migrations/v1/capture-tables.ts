// A photo's `menu_id` is null until its review ends. `file_name` is relative to the photo
// directory, because the iOS container path changes on update. A candidate's `confidence` is null
// when the user typed or corrected it.
export const CAPTURE_TABLES = `
CREATE TABLE menu_photos (
  id TEXT PRIMARY KEY,
  venue_id TEXT NOT NULL REFERENCES venues ON DELETE CASCADE,
  menu_id TEXT REFERENCES menus ON DELETE CASCADE,
  file_name TEXT NOT NULL,
  captured_at TEXT NOT NULL
) STRICT;
CREATE INDEX menu_photos_by_venue ON menu_photos (venue_id);
CREATE INDEX menu_photos_by_menu ON menu_photos (menu_id);

CREATE TABLE capture_candidates (
  id TEXT PRIMARY KEY,
  photo_id TEXT NOT NULL REFERENCES menu_photos ON DELETE CASCADE,
  name TEXT NOT NULL,
  price_cents INTEGER CHECK (price_cents BETWEEN 0 AND 999999),
  confidence REAL CHECK (confidence BETWEEN 0 AND 1),
  status TEXT NOT NULL CHECK (status <> 'CONFIRMED' OR price_cents IS NOT NULL),
  sort_index INTEGER NOT NULL
) STRICT;
CREATE INDEX capture_candidates_by_photo ON capture_candidates (photo_id, sort_index);
`;
