import {
  buildPolishPrompt,
  POLISH_INSTRUCTIONS,
  PolishError,
  type PolishFailure,
} from '@/domain/brief/polish';
import { briefPolishModule } from '../../modules/brief-polish';

export interface PolishService {
  /** Sends nothing off the device. */
  isAvailable(): Promise<boolean>;
  /** Sends `text` and `figures` to the model, and no other user data. Rejects with a `PolishError`. */
  polishBrief(text: string, figures: readonly string[]): Promise<string>;
}

const FAILURES_BY_ERROR_CODE = new Map<unknown, PolishFailure>([
  ['ERR_POLISH_OFFLINE', 'OFFLINE'],
  ['ERR_POLISH_QUOTA', 'QUOTA'],
  ['ERR_POLISH_REFUSED', 'REFUSED'],
]);

function toPolishError(error: unknown): PolishError {
  const code = error instanceof Object && 'code' in error ? error.code : undefined;
  return new PolishError(FAILURES_BY_ERROR_CODE.get(code) ?? 'UNAVAILABLE');
}

export function createPolishService(nativeModule: typeof briefPolishModule): PolishService {
  return {
    isAvailable: async () => nativeModule?.isAvailable() ?? false,
    async polishBrief(text, figures) {
      if (!nativeModule) throw new PolishError('UNAVAILABLE');
      try {
        return await nativeModule.respond(POLISH_INSTRUCTIONS, buildPolishPrompt(text, figures));
      } catch (error) {
        throw toPolishError(error);
      }
    },
  };
}

export const nativePolishService = createPolishService(briefPolishModule);
