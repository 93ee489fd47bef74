export function createFakePolishService() {
  return { isAvailable: jest.fn(async () => true) };
}
