/** Every pick succeeds and adds a name to `storedFileNames`, the stand-in for the directory. */
export function createFakePhotoService() {
  const storedFileNames = new Set<string>();
  let pickCount = 0;
  return {
    storedFileNames,
    pickPhoto: jest.fn(async () => {
      const fileName = `photo-${++pickCount}.jpg`;
      storedFileNames.add(fileName);
      return { status: 'picked', fileName };
    }),
    recoverPendingPhoto: jest.fn(async () => null),
    getPhotoUri: (fileName: string) => `file:///photos/${fileName}`,
    deleteFilesExcept: jest.fn(async (fileNames: readonly string[]) => {
      for (const fileName of storedFileNames) {
        if (!fileNames.includes(fileName)) storedFileNames.delete(fileName);
      }
    }),
    openPermissionSettings: jest.fn(async () => undefined),
  };
}
