import { formatQuantity } from '@/domain/text/format';

export interface AdditionCounts {
  requestedCount: number;
  addedCount: number;
}

/** Returns the toast for adding tracks to the playlist `name`. */
export function getAdditionMessage(
  name: string,
  { requestedCount, addedCount }: AdditionCounts,
): string {
  if (addedCount > 0 || requestedCount === 0) {
    return `${formatQuantity(addedCount, 'song')} added to ${name}`;
  }
  return requestedCount === 1 ? `Already in ${name}` : `0 songs added: all are already in ${name}`;
}
