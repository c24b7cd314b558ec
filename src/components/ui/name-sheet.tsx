import { type ReactElement, useState } from 'react';

import { Button } from './button';
import { Sheet, SheetScrollView } from './sheet';
import { TextField } from './text-field';

interface NameSheetProps {
  title: string;
  initialName?: string;
  submitLabel: string;
  /** Resolves to a message to show beside the field, or closes the sheet and resolves to null. */
  onSubmit(name: string): Promise<string | null> | string | null;
}

/** Asks for the name of something that is being created or renamed. */
export function NameSheet({
  title,
  initialName = '',
  submitLabel,
  onSubmit,
}: NameSheetProps): ReactElement {
  const [name, setName] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);

  function handleChangeText(text: string): void {
    setName(text);
    setErrorMessage(null);
  }

  async function submitName(): Promise<void> {
    if (isSubmitting) return;
    setIsSubmitting(true);
    setErrorMessage(await onSubmit(name));
    setIsSubmitting(false);
  }

  return (
    <Sheet
      title={title}
      closeLabel="Cancel"
      hasUnsavedInput={name !== initialName}
      footer={
        <Button label={submitLabel} isBusy={isSubmitting} onPress={() => void submitName()} />
      }
    >
      <SheetScrollView>
        <TextField
          label="Name"
          autoFocus
          selectTextOnFocus
          returnKeyType="done"
          submitBehavior="submit"
          value={name}
          errorMessage={errorMessage}
          onChangeText={handleChangeText}
          onSubmitEditing={() => void submitName()}
        />
      </SheetScrollView>
    </Sheet>
  );
}
