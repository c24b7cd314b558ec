import { router } from 'expo-router';
import * as z from 'zod';

export const playlistParamsSchema = z.object({ playlistId: z.string() });

export function openPlaylist(playlistId: string): void {
  router.push({ pathname: '/playlists/playlist', params: { playlistId } });
}
