import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { useServices } from '../../../shared/hooks/useServices';
import { TOUCH_TARGET } from '../../../shared/theme';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';

const ATTRIBUTION_URL = 'https://open-meteo.com/';

/** The data licence requires this link on each screen that displays weather values. */
export function WeatherAttribution(): ReactElement {
  const { t } = useTranslation('weather');
  const { crashReporter } = useServices();
  return (
    <Touchable
      role="link"
      onPress={() =>
        Linking.openURL(ATTRIBUTION_URL).catch(error =>
          crashReporter.captureError(error),
        )
      }
      style={styles.link}
    >
      <Text
        variant="caption"
        color="secondaryText"
        isCentered
        style={styles.label}
      >
        {t('attribution')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', minHeight: TOUCH_TARGET },
  label: { textDecorationLine: 'underline' },
});
