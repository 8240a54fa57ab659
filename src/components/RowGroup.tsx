import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { BORDER_WIDTH, SPACING } from '@/constants/design';
import { createStyleHook } from '@/hooks/useTheme';

import { Card } from './Card';
import { SectionLabel } from './SectionLabel';

interface RowGroupProps {
  title?: string;
  /** Use `radiogroup` when the children are radio rows. */
  role?: 'radiogroup';
  /** The accessible name of a `radiogroup`; the default is `title`. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card with a divider between its direct children. */
export function RowGroup({ title, role, label = title, style, children }: RowGroupProps): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={style}>
      {title !== undefined && <SectionLabel style={styles.title}>{title}</SectionLabel>}
      <Card role={role} aria-label={role && label} style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  title: { marginVertical: SPACING.sm },
  card: { padding: 0, overflow: 'hidden' },
  divider: { height: BORDER_WIDTH.thin, backgroundColor: colors.border },
}));
