import type { RoundingRule } from '@/domain/pricing/rounding';

export interface Preferences {
  defaultRoundingRule: RoundingRule;
  hasSeenDisclaimer: boolean;
}

export interface PreferenceService {
  load(): Promise<Preferences>;
  update(changes: Partial<Preferences>): Promise<void>;
  clear(): Promise<void>;
}

/** The part of AsyncStorage that preferences use. */
interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

const STORAGE_KEY = 'preferences';
const DEFAULT_PREFERENCES: Preferences = { defaultRoundingRule: 'NONE', hasSeenDisclaimer: false };

export function createPreferenceService(storage: KeyValueStorage): PreferenceService {
  async function load(): Promise<Preferences> {
    const json = await storage.getItem(STORAGE_KEY);
    return { ...DEFAULT_PREFERENCES, ...(JSON.parse(json ?? '{}') as Partial<Preferences>) };
  }

  return {
    load,
    update: async (changes) =>
      storage.setItem(STORAGE_KEY, JSON.stringify({ ...(await load()), ...changes })),
    clear: () => storage.removeItem(STORAGE_KEY),
  };
}
