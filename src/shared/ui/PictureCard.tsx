import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useIsShortScreen } from '../hooks/useLayout';
import { createStyles, GAP, RADII } from '../theme';
import { Touchable } from './Touchable';

const CAPTION_OVERLAP = 22;

interface Props {
  /** An image that fills its parent. */
  picture: ReactNode;
  /** Without it, the picture takes the height that the caption leaves. */
  aspectRatio?: number;
  /** Shown over the picture's top left corner. */
  badges?: ReactNode;
  /** The caption. */
  children: ReactNode;
  /** Controls under the caption, outside the pressable area. */
  footer?: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function PictureCard({
  picture,
  aspectRatio,
  badges,
  children,
  footer,
  onPress,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const minHeight = useIsShortScreen() ? 112 : 190;
  const Body = onPress ? Touchable : View;
  return (
    <View style={[styles.card, style]}>
      <Body onPress={onPress} style={styles.body}>
        <View
          style={
            aspectRatio
              ? { aspectRatio }
              : [styles.flexiblePicture, { minHeight }]
          }
        >
          <View style={styles.picture}>{picture}</View>
        </View>
        <View
          style={[styles.caption, aspectRatio ? styles.flexibleCaption : null]}
        >
          {children}
        </View>
        {badges && <View style={styles.badges}>{badges}</View>}
      </Body>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    borderRadius: RADII.bar,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  body: { flexGrow: 1 },
  flexiblePicture: { flexGrow: 1 },
  picture: { position: 'absolute', inset: 0 },
  badges: {
    position: 'absolute',
    top: GAP,
    left: GAP,
    right: GAP,
    alignItems: 'flex-start',
    gap: 6,
  },
  caption: {
    gap: 2,
    marginTop: -CAPTION_OVERLAP,
    paddingHorizontal: 14,
    paddingVertical: GAP,
    borderTopLeftRadius: CAPTION_OVERLAP,
    borderTopRightRadius: CAPTION_OVERLAP,
    backgroundColor: colors.surface,
  },
  flexibleCaption: { flexGrow: 1 },
  footer: { gap: GAP, paddingHorizontal: 14, paddingBottom: 14 },
}));
