import { TextFileError } from '@/domain/text/text-file-error';
import { readTextFile } from '@/services/files/read-text-file';
import { shareTextFile, type TextExport } from '@/services/sharing/share-text-file';

import type { StoreContext } from './store-context';

export type FileResult<Value> =
  | { outcome: 'imported'; value: Value }
  | { outcome: 'cancelled' }
  | { outcome: 'failed'; message: string };

/** Opens the system picker, and passes the text of the chosen file to `processText`. */
export async function importTextFile<Value>(
  { fileStorage, logger, singleFilePicker }: StoreContext,
  processText: (text: string, fileName: string) => Value | Promise<Value>,
): Promise<FileResult<Value>> {
  try {
    const file = await singleFilePicker.pickFile();
    if (!file) return { outcome: 'cancelled' };
    const text = await readTextFile(fileStorage, file);
    return { outcome: 'imported', value: await processText(text, file.name) };
  } catch (error) {
    if (error instanceof TextFileError) return { outcome: 'failed', message: error.userMessage };
    logger.logError(error);
    return { outcome: 'failed', message: 'That file couldn’t be opened. Try again.' };
  }
}

/** Opens the share sheet for the result of `createExport`. Reports a failure in a toast. */
export async function exportTextFile(
  context: StoreContext,
  createExport: () => Promise<TextExport>,
): Promise<void> {
  const { showError } = context.toastStore.getState();
  try {
    await shareTextFile(context, await createExport());
  } catch (error) {
    if (error instanceof TextFileError) showError(error.userMessage);
    else showError('The file couldn’t be exported. Try again.', error);
  }
}
