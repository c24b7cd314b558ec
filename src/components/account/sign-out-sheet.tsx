import type { ReactElement } from 'react';

import { closeSheetAndRun } from '@/components/library/library-routes';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useStores } from '@/hooks/use-app';

export function SignOutSheet(): ReactElement {
  const { signOut } = useStores().accountStore.getState();
  return (
    <ConfirmSheet
      title="Sign out?"
      message="Uploads and downloads that haven’t finished will be cancelled."
      confirmLabel="Sign out"
      onConfirm={() => closeSheetAndRun(signOut)}
    />
  );
}
