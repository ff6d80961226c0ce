import { createIconSet } from '@react-native-vector-icons/common';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { applyOpacity, type ColorName, createStyles, useTheme } from '../theme';
import glyphMap from './iconGlyphs.json';

/** To add a name, list it in scripts/icons/iconNames.ts and run `npm run icons`. */
export type IconName = keyof typeof glyphMap;

const MaterialDesignIcons = createIconSet(glyphMap, {
  postScriptName: 'MaterialDesignIcons',
  fontFileName: 'MaterialDesignIcons.ttf',
});

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or the text beside it carries the label. */
export function Icon({ name, size = 22, color = 'text' }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      aria-hidden
    />
  );
}

/** An icon on a disc tinted with its colour. */
export function IconDisc({
  name,
  size = 44,
  color = 'accent',
}: Props): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const backgroundColor = applyOpacity(colors[color], 0.16);
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={size / 2} color={color} />
    </View>
  );
}

const useStyles = createStyles(() => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: 999 },
}));
