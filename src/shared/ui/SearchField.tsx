import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { createStyles, RADII, TOUCH_TARGET, useTheme } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';

const MAX_QUERY_LENGTH = 60;

interface Props {
  /** The accessibility label and the placeholder. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
  /** `raised` on a card, `surface` on the screen's background. */
  fill?: 'raised' | 'surface';
}

export function SearchField({
  label,
  value,
  onChange,
  autoFocus,
  fill = 'surface',
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  return (
    <Row gap={8} style={[styles.field, { backgroundColor: colors[fill] }]}>
      <Icon name="magnify" color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={colorScheme}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="secondaryText"
          accessibilityLabel={t('actions.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors, typography }) => ({
  field: { paddingLeft: 14, borderRadius: RADII.control },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingVertical: 8,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
