export interface PolishService {
  isAvailable(): Promise<boolean>;
}

export const nativePolishService: PolishService = {
  isAvailable: async () => false,
};
