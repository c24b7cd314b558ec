import type { PickedFile, SelectionKind } from '@/domain/import/import-plan';

export interface FileSelection {
  kind: SelectionKind;
  files: PickedFile[];
  /** Called when the import ends, with the files whose content is now in the library. */
  release?(storedFiles: PickedFile[]): Promise<void>;
}

/** A pick resolves to null if the user cancels it. */
export interface FilePicker {
  pickFiles(): Promise<FileSelection | null>;
  pickDirectory(): Promise<FileSelection | null>;
  /** Returns the files that a computer has copied to the app, on platforms that allow it. */
  listSharedFiles(): Promise<FileSelection | null>;
}

/** A file outside the app's storage that is read, not imported into a folder. */
export type ExternalFile = Omit<PickedFile, 'folder'>;

export interface SingleFilePicker {
  /** Resolves to null if the user cancels. Read the result at once: access to it is temporary. */
  pickFile(): Promise<ExternalFile | null>;
}
