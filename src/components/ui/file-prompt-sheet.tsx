import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { FileResult } from '@/stores/text-file-actions';

import { Button } from './button';
import { EmptyState } from './empty-state';
import type { IconName } from './icon';
import { InlineError } from './inline-error';
import { Sheet, SheetScrollView } from './sheet';

interface FilePromptSheetProps<Value> {
  title: string;
  prompt: { graphic: IconName; title: string; message: string };
  /** Opens the system picker and reads the chosen file. */
  importFile(): Promise<FileResult<Value>>;
  /** Renders the sheet that replaces the prompt. */
  children(value: Value): ReactElement;
}

/** Says which file to choose, and why a chosen file was refused. */
export function FilePromptSheet<Value>({
  title,
  prompt,
  importFile,
  children,
}: FilePromptSheetProps<Value>): ReactElement {
  const {
    data: result,
    isPending,
    mutate,
  } = useMutation({ mutationFn: importFile, networkMode: 'always', gcTime: 0 });
  if (result?.outcome === 'imported') return children(result.value);

  const hasFailed = result?.outcome === 'failed';
  const footer = (
    <>
      {hasFailed && <InlineError message={result.message} />}
      <Button
        icon="folder-open"
        label={hasFailed ? 'Choose another file' : 'Choose file'}
        isBusy={isPending}
        onPress={() => mutate()}
      />
    </>
  );
  return (
    <Sheet title={title} closeLabel={isPending ? null : 'Cancel'} footer={footer}>
      <SheetScrollView hasInsets={false}>
        <EmptyState {...prompt} />
      </SheetScrollView>
    </Sheet>
  );
}
