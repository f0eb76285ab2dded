import { Directory, File, Paths } from 'expo-file-system';

/** Holds both databases. The native configuration keeps this directory out of cloud backups. */
const DATA_DIRECTORY_NAME = 'data';

export function getDataDirectory(path = ''): Directory {
  return new Directory(Paths.document, DATA_DIRECTORY_NAME, path);
}

export function getDataFile(path: string): File {
  return new File(Paths.document, DATA_DIRECTORY_NAME, path);
}
