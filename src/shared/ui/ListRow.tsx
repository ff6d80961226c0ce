import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, GAP, TOUCH_TARGET } from '../theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  detail?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Defaults to a chevron; null shows nothing. */
  trailing?: ReactNode;
}

/** A pressable row without a background, for cards and modals. */
export function ListRow({
  title,
  detail,
  titleColor,
  leading,
  trailing = <Icon name="chevron-right" color="secondaryText" />,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  return (
    <Touchable {...touchableProps} style={[styles.row, style]}>
      {leading}
      <Column gap={0} isFlexible>
        <Text variant="subtitle" color={titleColor}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="secondaryText">
            {detail}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: TOUCH_TARGET,
  },
});
