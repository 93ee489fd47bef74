import { Directory, Paths } from 'expo-file-system';

export interface PhotoService {
  /** Deletes every stored photo whose name is not in `fileNames`. */
  deleteFilesExcept(fileNames: readonly string[]): Promise<void>;
}

const getPhotoDirectory = () => new Directory(Paths.document, 'photos');

export const expoPhotoService: PhotoService = {
  async deleteFilesExcept(fileNames) {
    const directory = getPhotoDirectory();
    if (!directory.exists) return;
    for (const file of directory.list()) {
      if (!fileNames.includes(file.name)) file.delete();
    }
  },
};
