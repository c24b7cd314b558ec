import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { CardRow } from '@/components/ui/card-row';
import { formatByteCount } from '@/domain/text/format';
import { useServices } from '@/hooks/use-app';

function formatCacheSize(byteCount: number): string {
  return byteCount === 0 ? 'Empty' : formatByteCount(byteCount);
}

export function ClearCacheRow(): ReactElement {
  const { playbackCache, toastStore } = useServices();
  const { showError, showToast } = toastStore.getState();
  // Settings stays mounted behind the other tabs, so the size is read again on each visit.
  const { data: byteCount, refetch } = useQuery({
    queryKey: ['cacheByteCount'],
    queryFn: () => playbackCache.getByteCount(),
    enabled: useIsFocused(),
  });
  const clearing = useMutation({
    networkMode: 'always',
    mutationFn: () => playbackCache.clearFiles(),
    async onSuccess() {
      const { data: keptByteCount } = await refetch();
      showToast(keptByteCount ? 'Cache cleared, except for what’s playing' : 'Cache cleared');
    },
    onError: (error) => showError('The cache couldn’t be cleared. Try again.', error),
  });
  return (
    <CardRow
      icon="trash-outline"
      title="Clear cache"
      accessibilityHint="Keeps your imports, downloads and artwork"
      value={byteCount === undefined ? undefined : formatCacheSize(byteCount)}
      trailing={null}
      disabled={clearing.isPending}
      onPress={() => clearing.mutate()}
    />
  );
}
