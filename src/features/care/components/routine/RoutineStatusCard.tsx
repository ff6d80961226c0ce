import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../../../../shared/hooks/useLayout';
import { Card } from '../../../../shared/ui/Card';
import { Illustration } from '../../../../shared/ui/Illustration';
import { Column, Row } from '../../../../shared/ui/Layout';
import { FadeIn } from '../../../../shared/ui/motion';
import { Text } from '../../../../shared/ui/Text';

interface Props {
  status: 'allDone' | 'empty';
  children?: ReactNode;
}

/** Says that nothing is left to do today. */
export function RoutineStatusCard({ status, children }: Props): ReactElement {
  const { t } = useTranslation('care');
  const Stack = useIsLargeText() ? Column : Row;
  return (
    <FadeIn>
      <Card>
        <Stack>
          <Illustration
            name={status === 'allDone' ? 'done' : 'calendar'}
            width={104}
          />
          <Column gap={2} style={styles.text}>
            <Text variant="subtitle">{t(`routine.${status}.title`)}</Text>
            <Text variant="caption" color="secondaryText">
              {t(`routine.${status}.message`)}
            </Text>
          </Column>
        </Stack>
        {children}
      </Card>
    </FadeIn>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
