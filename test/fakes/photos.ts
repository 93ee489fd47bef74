export function createFakePhotoService() {
  return { deleteFilesExcept: jest.fn(async () => undefined) };
}
