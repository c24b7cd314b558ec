import type { FileSharer } from '@/services/sharing/file-sharer';

/** Downloads the file in place of a share sheet. */
export const browserFileSharer: FileSharer = {
  async shareFile({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },
};
