import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { SIZE, SPACING } from '@/constants/design';
import { useHasRoomForDecoration } from '@/hooks/useLargeText';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { SelectionIndicator, type SelectionRole } from './SelectionIndicator';
import { Touchable } from './Touchable';

export interface RowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  /** Short text for the tile, in place of `icon`. */
  tileText?: string;
  tone?: Tone;
  onPress?: () => void;
  /** Makes the whole row a switch, radio button or checkbox whose state is `isChecked`. */
  role?: SelectionRole;
  isChecked?: boolean;
  /** False hides the indicator of `role`, which stays the accessible role. */
  hasIndicator?: boolean;
  /** The default is true for a pressable row without `role`, `trailing` or `isDestructive`. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Replaces the default accessible name, which joins `title`, `subtitle` and `value`. */
  accessibilityLabel?: string;
  /** Rendered outside the pressable area, so it may be a control. */
  trailing?: ReactNode;
  /** Non-interactive content below the title, such as a ProgressBar. */
  children?: ReactNode;
}

export function Row(props: RowProps): ReactNode {
  const { title, subtitle, value, onPress, role, isChecked = false, isDisabled, trailing } = props;
  const label = props.accessibilityLabel ?? [title, subtitle, value].filter(Boolean).join(', ');
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          label={label}
          role={role}
          aria-checked={role && isChecked}
          isDisabled={isDisabled}
          onPress={onPress}
          style={styles.main}
        >
          <RowContent {...props} />
        </Touchable>
      ) : (
        <View style={styles.main}>
          <RowContent {...props} />
        </View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

function RowContent(props: RowProps): ReactNode {
  const { title, subtitle, value, icon, tileText, tone, role, isChecked = false, isDestructive } = props;
  const hasIndicator = props.hasIndicator ?? true;
  const hasTile = useHasRoomForDecoration() && (icon ?? tileText) !== undefined;
  const hasChevron = props.hasChevron ?? (!!props.onPress && !role && !props.trailing && !isDestructive);
  return (
    <>
      {hasTile && <IconTile icon={icon} text={tileText} tone={isDestructive ? 'error' : tone} />}
      <View style={styles.body}>
        <View style={styles.titleLine}>
          <AppText weight="medium" color={isDestructive ? 'error' : 'text'} style={styles.text}>
            {title}
          </AppText>
          {value !== undefined && (
            <AppText variant={props.children ? 'caption' : 'bodySmall'} color="textMuted" style={styles.text}>
              {value}
            </AppText>
          )}
        </View>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
        {props.children ? <View style={styles.detail}>{props.children}</View> : null}
      </View>
      {role && hasIndicator && <SelectionIndicator type={role} isChecked={isChecked} />}
      {hasChevron && <Icon name="chevron-right" color="textMuted" />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.row,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  body: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  text: { flexShrink: 1 },
  detail: { marginTop: SPACING.xs },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.sm },
});
