import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Linking } from 'react-native';

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  { status: 'picked'; fileName: string } | { status: 'cancelled' } | { status: 'denied' };

/** Photos are known by file name, because the path of the iOS container changes on update. */
export interface PhotoService {
  /** Asks for permission, opens the system's picker and stores the photo in the app's directory. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** Stores a photo that was picked while Android had destroyed the app, and returns its name. */
  recoverPendingPhoto(): Promise<string | null>;
  getPhotoUri(fileName: string): string;
  /** Deletes every stored photo whose name is not in `fileNames`. */
  deleteFilesExcept(fileNames: readonly string[]): Promise<void>;
  /** Opens the app's page in the system settings, where a denied permission can be granted. */
  openPermissionSettings(): Promise<void>;
}

const PICKERS = {
  camera: { requestPermission: requestCameraPermissionsAsync, launch: launchCameraAsync },
  library: {
    requestPermission: requestMediaLibraryPermissionsAsync,
    launch: launchImageLibraryAsync,
  },
};

/** Before Android 10 the camera also asks for storage, and rejects with this code if refused. */
const PERMISSION_ERROR_CODE = 'ERR_USER_REJECTED_PERMISSIONS';

const getPhotoDirectory = () => new Directory(Paths.document, 'photos');

function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === PERMISSION_ERROR_CODE;
}

/** Moves the picker's copy out of the cache. It may be HEIC, so it keeps its extension. */
async function storePickedPhoto({ assets }: ImagePickerResult): Promise<string | null> {
  const asset = assets?.[0];
  if (!asset) return null;
  const cachedFile = new File(asset.uri);
  const fileName = `${randomUUID()}${cachedFile.extension}`;
  const directory = getPhotoDirectory();
  directory.create({ idempotent: true });
  await cachedFile.move(new File(directory, fileName));
  return fileName;
}

export const expoPhotoService: PhotoService = {
  async pickPhoto(source) {
    const { requestPermission, launch } = PICKERS[source];
    if (!(await requestPermission()).granted) return { status: 'denied' };
    try {
      const fileName = await storePickedPhoto(await launch({ mediaTypes: 'images' }));
      return fileName ? { status: 'picked', fileName } : { status: 'cancelled' };
    } catch (error) {
      if (isPermissionError(error)) return { status: 'denied' };
      throw error;
    }
  },

  async recoverPendingPhoto() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? storePickedPhoto(result) : null;
  },

  getPhotoUri: (fileName) => new File(getPhotoDirectory(), fileName).uri,

  async deleteFilesExcept(fileNames) {
    const directory = getPhotoDirectory();
    if (!directory.exists) return;
    for (const file of directory.list()) {
      if (!fileNames.includes(file.name)) file.delete();
    }
  },

  openPermissionSettings: () => Linking.openSettings(),
};
