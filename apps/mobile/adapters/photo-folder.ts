import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFolder } from '../src/services/photo-folder';
import { shrinkPhoto } from './shrink-photo';

// Not the cache, which the system may empty while a photo waits for a signal.
const folder = (): Directory => new Directory(Paths.document, 'unsent-photos');
const uriOf = (name: string): string => new File(folder(), name).uri;

export const photoFolder: PhotoFolder = {
  async keep(photo) {
    const file = new File((await shrinkPhoto(photo)).uri);
    folder().create({ idempotent: true });
    file.move(folder());
    // The camera and the picker leave their own copy in the cache, location and all.
    if (photo.uri.startsWith(Paths.cache.uri)) new File(photo.uri).delete();
    return file.name;
  },
  uriOf,
  fileOf: async (name) => ({ uri: uriOf(name), name, type: 'image/jpeg' }),
  keepOnly(names) {
    if (!folder().exists) return;
    for (const file of folder().list()) if (!names.includes(file.name)) file.delete();
  },
};
