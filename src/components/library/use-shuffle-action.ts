import type { LabelledAction } from '@/components/ui/touchable';
import type { TitledListReference } from '@/domain/library/list-reference';
import { useStores } from '@/hooks/use-app';

/** Returns the action of a long press on a collection or a playlist. */
export function useShuffleAction(list: TitledListReference): LabelledAction {
  const { shufflePlayList } = useStores().libraryStore.getState();
  return { label: `Shuffle ${list.title}`, onPress: () => void shufflePlayList(list) };
}
