import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '@/hooks/useDisplaySize';
import { layout } from '@/styles/layout';
import { makeStyles, type Tone } from '@/styles/theme';
import { size, space } from '@/styles/tokens';
import { Icon } from './Icon';
import { RadioMark } from './RadioMark';
import { Text } from './Text';
import { ToggleMark } from './Toggle';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Colours the icon; `danger` colours the title too. */
  tone?: Tone;
  /** In place of the icon: an IconTile or a FoodPicture. */
  leading?: ReactNode;
  /** Beside the title, such as a Pro tag. */
  badge?: ReactNode;
  /** At the end of the row, or under the title at large font sizes. */
  value?: ReactNode;
  /** At the end and part of the row, so never a control. */
  trailing?: ReactNode;
  /** A control of its own after the row, in place of the chevron. */
  action?: ReactNode;
  /** Makes the whole row a switch. */
  toggle?: { value: boolean; onChange: (value: boolean) => unknown };
  /** Makes the row a radio. */
  selected?: boolean;
  chevron?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'green',
  leading,
  badge,
  value,
  trailing,
  action,
  toggle,
  selected,
  chevron = !action && !toggle && selected === undefined,
  onPress = toggle && (() => toggle.onChange(!toggle.value)),
  ...props
}: ListRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const valueElement =
    typeof value === 'string' ? (
      <Text
        variant="secondary"
        color="secondary"
        align={isLargeText ? 'left' : 'right'}
        style={layout.shrink}
      >
        {value}
      </Text>
    ) : (
      value
    );
  const titleElement = (
    <Text weight="medium" color={tone === 'danger' ? 'danger' : 'text'} style={layout.shrink}>
      {title}
    </Text>
  );
  const content = (
    <>
      {leading ?? (icon && <Icon icon={icon} tone={tone} />)}
      <View style={layout.fill}>
        {badge ? (
          <View style={layout.wrap}>
            {titleElement}
            {badge}
          </View>
        ) : (
          titleElement
        )}
        {!!subtitle && (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        )}
        {isLargeText && <View style={layout.row}>{valueElement}</View>}
      </View>
      <View style={[styles.end, selected !== undefined && styles.radioEnd]}>
        {!isLargeText && valueElement}
        {trailing}
        {toggle && <ToggleMark value={toggle.value} />}
        {selected !== undefined && <RadioMark selected={selected} />}
        {onPress && chevron && <Icon icon={ChevronRight} size={16} color="secondary" />}
      </View>
    </>
  );
  const role = toggle ? 'switch' : selected === undefined ? 'button' : 'radio';

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={role}
          aria-checked={toggle?.value ?? selected}
          {...props}
          onPress={onPress}
          style={styles.main}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {action}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1, borderColor: colors.line },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch,
    paddingVertical: space.sm,
  },
  end: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '55%' },
  radioEnd: { gap: space.md },
}));
