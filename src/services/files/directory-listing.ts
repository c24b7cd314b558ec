import { isHiddenName, type PickedFile } from '@/domain/import/import-plan';
import { IMPORTED_FOLDER } from '@/domain/library/collection';
import { asyncFilesModule, type DirectoryEntry } from '@modules/device-audio/async-files';

export type ListedFile = PickedFile & Pick<DirectoryEntry, 'changedAt'>;

/** Lists the visible files under `directoryUri`. An empty `folder` stands for the Imported folder. */
export async function listFilesRecursively(
  directoryUri: string,
  folder: string,
): Promise<ListedFile[]> {
  const fileGroups: ListedFile[][] = [];
  for (const { isDirectory, ...entry } of await asyncFilesModule.listDirectory(directoryUri)) {
    if (isHiddenName(entry.name)) continue;
    fileGroups.push(
      isDirectory
        ? await listFilesRecursively(entry.uri, folder ? `${folder}/${entry.name}` : entry.name)
        : [{ ...entry, folder: folder || IMPORTED_FOLDER }],
    );
  }
  return fileGroups.flat();
}
