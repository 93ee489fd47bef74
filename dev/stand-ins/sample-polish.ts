import type { PolishService } from '@/services/polish.service';

export const samplePolishService: PolishService = { isAvailable: async () => false };
