import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStylesHook } from '@/hooks/use-theme';
import { RADII } from '@/styles/metrics';

interface CardProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ style, children }: CardProps): ReactElement {
  return <View style={[useStyles().card, style]}>{children}</View>;
}

/** A Card with a divider between its rows. */
export function RowCard({ style, children }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={style}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.cardBackground,
  },
  divider: { height: 1, marginLeft: 48, backgroundColor: colors.border },
}));
