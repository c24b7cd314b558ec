import { router } from 'expo-router';
import * as z from 'zod';

import { triggerHaptic } from '@/components/ui/haptics';
import { closeScreen } from '@/components/ui/navigation';
import type { CollectionReference } from '@/domain/library/collection';
import { LIST_KINDS, type TitledListReference } from '@/domain/library/list-reference';

/** The route params that hold a ListReference. */
export const listParamsSchema = z.object({ kind: z.enum(LIST_KINDS), id: z.string().default('') });

export const trackParamsSchema = z.object({ trackId: z.string() });

export function openCollection({ kind, id }: CollectionReference): void {
  router.push({ pathname: '/collection', params: { kind, id } });
}

/** Closes a menu, and the player if it lies beneath, and opens the collection in the Library tab. */
export function leaveMenuForCollection({ kind, id }: CollectionReference): void {
  router.dismissAll();
  router.push({ pathname: '/collection', params: { kind, id } }, { withAnchor: true });
}

export function openListMenu({ kind, id, title }: TitledListReference): void {
  router.push({ pathname: '/list-menu', params: { kind, id, title } });
}

/** `action` must report its own failure, as store actions do. */
export function closeSheetAndRun(action: () => unknown): void {
  triggerHaptic();
  closeScreen();
  action();
}
