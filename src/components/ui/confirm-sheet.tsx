import type { ReactElement } from 'react';

import { AppText } from './app-text';
import { Button } from './button';
import { closeScreen } from './navigation';
import { Sheet, SheetScrollView } from './sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** Also closes the sheet, because what lies beneath it may have to close too. */
  onConfirm(): void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      title={title}
      closeLabel={null}
      footer={
        <>
          <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
          <Button variant="secondary" label="Cancel" onPress={closeScreen} />
        </>
      }
    >
      <SheetScrollView>
        <AppText variant="callout" color="secondaryText">
          {message}
        </AppText>
      </SheetScrollView>
    </Sheet>
  );
}
