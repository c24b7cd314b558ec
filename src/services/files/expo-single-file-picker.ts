import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { SingleFilePicker } from './file-picker';

export const expoSingleFilePicker: SingleFilePicker = {
  async pickFile() {
    // A copy would be made before the caller can refuse the file for its size.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return null;
    return { uri: asset.uri, name: asset.name, byteCount: asset.size ?? new File(asset.uri).size };
  },
};
