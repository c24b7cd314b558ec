import type { ReactElement } from 'react';

import { MenuItem } from '@/components/ui/menu-item';
import { Sheet, SheetScrollView } from '@/components/ui/sheet';
import { useImportPicker } from '@/hooks/use-import-picker';

export function ImportMenuSheet(): ReactElement {
  const startImport = useImportPicker('replace');
  return (
    <Sheet title="Add music" closeLabel="Cancel">
      <SheetScrollView hasInsets={false}>
        <MenuItem
          icon="musical-notes"
          label="Import files"
          description="Songs, CUE sheets and lyrics"
          onPress={() => startImport('files')}
        />
        <MenuItem
          icon="folder-open"
          label="Import folder"
          description="Keeps its subfolders and covers"
          onPress={() => startImport('directory')}
        />
      </SheetScrollView>
    </Sheet>
  );
}
