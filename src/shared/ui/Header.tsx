import { useFocusEffect } from '@react-navigation/native';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  SetHasBackButtonContext,
  SnackbarVisibilityContext,
} from '../hooks/useSnackbar';
import { useAppNavigation } from '../navigation/routes';
import {
  BAR_MAX_FONT_SCALE,
  createStyles,
  GUTTER,
  RADII,
  useTheme,
} from '../theme';
import { Gradient } from './Gradient';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  /** A tab's first screen has the gear icon and no Back button. */
  isTabRoot?: boolean;
  /** Replaces the Back button's default action. */
  onBack?: () => void;
  /** Round buttons at the right: `IconButton` with `fill="raised"`. */
  actions?: ReactNode;
  /** Shown under the title, such as a `SegmentedControl`. */
  accessory?: ReactNode;
}

/** Gives way to the snackbar, which lies over it. */
function Title({ title, isTabRoot }: HeaderProps): ReactElement {
  const styles = useStyles();
  const isCovered = useContext(SnackbarVisibilityContext);
  return (
    <Text
      role="heading"
      variant={isTabRoot ? 'header' : 'title'}
      numberOfLines={2}
      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      style={[styles.title, isCovered && styles.hidden]}
    >
      {title}
    </Text>
  );
}

export function Header({
  title,
  isTabRoot = false,
  onBack,
  actions,
  accessory,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const setHasBackButton = useContext(SetHasBackButtonContext);

  useFocusEffect(
    useCallback(
      () => setHasBackButton(!isTabRoot),
      [isTabRoot, setHasBackButton],
    ),
  );

  return (
    <View style={[styles.header, { paddingTop: insets.top + 10 }]}>
      <Gradient shape="horizontal" from={colors.barStart} to={colors.barEnd} />
      <Row gap={8}>
        {!isTabRoot && (
          <IconButton
            icon="chevron-left"
            fill="raised"
            accessibilityLabel={t('actions.back')}
            onPress={onBack ?? navigation.goBack}
          />
        )}
        <Title title={title} isTabRoot={isTabRoot} />
        {actions}
        {isTabRoot && (
          <IconButton
            icon="cog-outline"
            fill="raised"
            accessibilityLabel={t('actions.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        )}
      </Row>
      {accessory}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    zIndex: 1,
    gap: 6,
    marginBottom: -RADII.bar,
    paddingBottom: 10,
    paddingHorizontal: GUTTER,
    borderBottomLeftRadius: RADII.bar,
    borderBottomRightRadius: RADII.bar,
    overflow: 'hidden',
    boxShadow: `0 1px 6px ${colors.barShadow}`,
  },
  title: { flex: 1 },
  hidden: { opacity: 0 },
}));
