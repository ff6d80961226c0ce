import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../../shared/theme';
import { Text } from '../../../shared/ui/Text';

interface Props {
  index: number;
}

/** The disc that links a hotspot to its tip. Its size is fixed, so it hides little of the leaf. */
export function TipNumber({ index }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.disc}>
      <Text variant="captionBold" color="onFill" maxFontSizeMultiplier={1.2}>
        {index + 1}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 30,
    height: 30,
    borderRadius: 15,
    borderWidth: 2,
    borderColor: colors.onFill,
    backgroundColor: colors.primary,
  },
}));
