import { formatQuantity } from '@/domain/text/format';

/** A fault in stored data, what the app did about it and what the listener can do. */
export interface Notice {
  title: string;
  message: string;
}

export const STORAGE_FULL_NOTICE: Notice = {
  title: 'Your phone is out of space',
  message:
    'Your music and playlists are safe, but new changes can’t be saved until you free some space.',
};

export const INTERRUPTED_MIGRATION_NOTICE: Notice = {
  title: 'A library update was interrupted',
  message: 'It has now finished, and nothing was lost.',
};

export function createInterruptedImportNotice(fileCount: number): Notice {
  return {
    title: 'An import was interrupted',
    message: `Duskdial closed while importing ${formatQuantity(fileCount, 'file')}. Start the same import again to add what’s missing: songs that you already have are skipped.`,
  };
}

/** `label` names the value, such as "favourite stations". */
export function createUnreadableValueNotice(label: string): Notice {
  return {
    title: `Your ${label} couldn’t be read`,
    message: 'The defaults are back. Your music and playlists aren’t affected.',
  };
}

export function createNewerValueNotice(label: string): Notice {
  return {
    title: `A newer version saved your ${label}`,
    message:
      'Nothing was deleted. Until you update Duskdial, the defaults apply and changes aren’t saved.',
  };
}
