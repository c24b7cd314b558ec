import type { ReactElement } from 'react';

import { FilePromptSheet } from '@/components/ui/file-prompt-sheet';
import { useStores } from '@/hooks/use-app';

import { PlaylistReportSheet } from './playlist-report-sheet';

export function ImportPlaylistSheet(): ReactElement {
  const { importPlaylist } = useStores().playlistStore.getState();
  return (
    <FilePromptSheet
      title="Import playlist"
      prompt={{
        graphic: 'document-text-outline',
        title: 'From another player',
        message:
          'Choose an M3U or M3U8 file. It only lists songs, so add their music to your library first.',
      }}
      importFile={importPlaylist}
    >
      {(report) => <PlaylistReportSheet report={report} />}
    </FilePromptSheet>
  );
}
