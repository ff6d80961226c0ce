import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BAR_MAX_FONT_SCALE } from '../../../shared/theme';
import { Column, Row } from '../../../shared/ui/Layout';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { Text } from '../../../shared/ui/Text';
import { STEP_COUNT } from '../hooks/useWizard';

export function WizardProgress({
  stepIndex,
}: {
  stepIndex: number;
}): ReactElement {
  const { t } = useTranslation('identify');
  const step = stepIndex + 1;
  const label = t('wizard.step', { step, total: STEP_COUNT });
  return (
    <Row style={styles.progress}>
      <Column isFlexible>
        <ProgressBar accessibilityLabel={label} fraction={step / STEP_COUNT} />
      </Column>
      <Text
        aria-hidden
        variant="captionBold"
        color="secondaryText"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ progress: { padding: 4, paddingTop: 0 } });
