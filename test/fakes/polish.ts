import { PolishError, type PolishFailure } from '@/domain/brief/polish';

interface FakePolishOptions {
  isAvailable?: boolean;
  /** Defaults to the text that was sent. */
  response?: string;
  delayMs?: number;
  /** Makes `polishBrief` reject. */
  failure?: PolishFailure;
}

export function createFakePolishService(options: FakePolishOptions = {}) {
  const { isAvailable = true, response, delayMs = 0, failure } = options;
  return {
    isAvailable: jest.fn(async () => isAvailable),
    polishBrief: jest.fn(async (text: string) => {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      if (failure) throw new PolishError(failure);
      return response ?? text;
    }),
  };
}
