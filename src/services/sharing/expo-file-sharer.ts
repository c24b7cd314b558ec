import { shareAsync } from 'expo-sharing';

import type { FileSharer } from './file-sharer';

export const expoFileSharer: FileSharer = {
  shareFile: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),
};
