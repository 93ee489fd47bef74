/**
 * Reads a setting of the browser preview from `localStorage`, where the Playwright tests put it:
 * `samples` chooses the sample set, and `fault` makes a stand-in fail. Null on a phone.
 */
export function getPreviewSetting(name: 'fault' | 'samples'): string | null {
  return globalThis.localStorage?.getItem(`preview.${name}`) ?? null;
}
