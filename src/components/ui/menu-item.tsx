import type { ReactElement } from 'react';

import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { ListRow } from './list-row';

interface MenuItemProps {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  /** Makes the item one choice of several. */
  isChecked?: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** One action of a menu: a Sheet whose SheetScrollView has no insets. */
export function MenuItem({
  icon,
  label,
  description,
  isDestructive,
  isChecked,
  ...props
}: MenuItemProps): ReactElement {
  return (
    <ListRow
      {...props}
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      aria-label={label}
      accessibilityHint={description}
      isMultiline
      title={label}
      subtitle={description}
      titleColor={isDestructive ? 'errorText' : 'primaryText'}
      leading={<IconTile icon={icon} tone={isDestructive ? 'error' : 'accent'} size={40} />}
      detail={isChecked && <Icon name="checkmark" color="accentFill" />}
    />
  );
}
