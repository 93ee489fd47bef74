import { BRIEF_TABLES } from './v1/brief-tables';
import { CAP_TABLES } from './v1/cap-tables';
import { CAPTURE_TABLES } from './v1/capture-tables';
import { MENU_TABLES } from './v1/menu-tables';
import { PLAN_TABLES } from './v1/plan-tables';
import { STATEMENT_TABLES } from './v1/statement-tables';
import { VENUE_TABLES } from './v1/venue-tables';

/** The script at index n takes `user_version` from n to n + 1. A released script never changes. */
export const MIGRATIONS: readonly string[] = [
  [
    VENUE_TABLES,
    MENU_TABLES,
    PLAN_TABLES,
    STATEMENT_TABLES,
    CAPTURE_TABLES,
    CAP_TABLES,
    BRIEF_TABLES,
  ].join(''),
];
