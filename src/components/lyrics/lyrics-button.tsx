import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { useTheme } from '@/hooks/use-theme';

interface LyricsButtonProps {
  isActive: boolean;
  onPress(): void;
}

export function LyricsButton({ isActive, onPress }: LyricsButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <IconButton
      variant="filled"
      icon={isActive ? 'chatbox-ellipses' : 'chatbox-ellipses-outline'}
      color={isActive ? 'onAccentText' : 'primaryText'}
      label={isActive ? 'Hide lyrics' : 'Show lyrics'}
      style={isActive && { backgroundColor: colors.accentFill }}
      onPress={onPress}
    />
  );
}
