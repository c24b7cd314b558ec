import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { useStores } from '@/hooks/use-app';

import { openListMenu } from './library-routes';

interface SelectionMenuButtonProps {
  title: string;
  trackIds: readonly string[];
}

/** Opens the list menu for tracks that are not a collection or a playlist. */
export function SelectionMenuButton({ title, trackIds }: SelectionMenuButtonProps): ReactElement {
  const { setSelection } = useStores().libraryStore.getState();

  function openMenu(): void {
    setSelection(trackIds);
    openListMenu({ kind: 'selection', id: '', title });
  }

  return (
    <IconButton
      icon="ellipsis-horizontal-circle-outline"
      iconSize={26}
      color="accentFill"
      label={`More options for ${title}`}
      onPress={openMenu}
    />
  );
}
