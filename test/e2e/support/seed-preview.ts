import type { Page } from '@playwright/test';

import type { Track } from '@/domain/track';
import type { SqlExecutor } from '@/services/database/database';
import { insertTracks } from '@/services/library/library-writer';
import { createTrack } from '@test/support/create-track';

function createPageExecutor(page: Page): SqlExecutor {
  const forwardMethod = (method: keyof SqlExecutor) => (sql, parameters?) =>
    page.evaluate(
      (call) => globalThis.duskdial.context.database[call.method](call.sql, call.parameters),
      { method, sql, parameters },
    );
  return {
    executeScript: forwardMethod('executeScript'),
    executeStatement: forwardMethod('executeStatement'),
    selectRows: forwardMethod('selectRows'),
  };
}

export function refreshQueries(page: Page) {
  return page.evaluate(() => globalThis.duskdial.context.queryClient.invalidateQueries());
}

/** Adds tracks that have no audio file to the open preview's library. */
export async function seedPreviewTracks(page: Page, seeds: Partial<Track>[]) {
  await insertTracks(createPageExecutor(page), seeds.map(createTrack));
  await refreshQueries(page);
}

/** Creates a playlist of the tracks with `titles`, in that order. */
export function seedPreviewPlaylist(page: Page, name: string, titles: string[]) {
  return page.evaluate(
    async (playlist) => {
      const { context, stores } = globalThis.duskdial;
      const tracks = await context.database.selectRows('SELECT id, title FROM tracks');
      const trackIds = playlist.titles.map(
        (title) => tracks.find((track) => track.title === title).id,
      );
      stores.libraryStore.getState().setSelection(trackIds);
      await stores.playlistStore
        .getState()
        .createPlaylist(playlist.name, { kind: 'selection', id: '' });
      stores.toastStore.getState().dismissToast();
    },
    { name, titles },
  );
}
