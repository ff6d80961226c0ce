import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  countOpenQuestions,
  countYesAnswers,
  getRepotVerdict,
  isRepotVerdictPending,
  REPOT_SIGNS,
  type RepotAnswers,
  type RepotVerdict,
} from '../../../../domain/repotting';
import { useIsLargeText } from '../../../../shared/hooks/useLayout';
import type { ColorName } from '../../../../shared/theme';
import { Card } from '../../../../shared/ui/Card';
import { Column, Row } from '../../../../shared/ui/Layout';
import { Text } from '../../../../shared/ui/Text';
import { PotCutaway } from './PotCutaway';

const VERDICT_COLORS: Record<RepotVerdict, ColorName> = {
  now: 'danger',
  withinMonth: 'fertilise',
  notYet: 'accent',
};

export function RepotVerdictCard({
  answers,
}: {
  answers: RepotAnswers;
}): ReactElement {
  const { t } = useTranslation('care');
  const Stack = useIsLargeText() ? Column : Row;
  const verdict = getRepotVerdict(answers);
  const isPending = isRepotVerdictPending(answers);
  return (
    <Card style={styles.card}>
      <Stack gap={14}>
        <PotCutaway answers={answers} />
        <Column aria-live="polite" gap={4} style={styles.text}>
          <Text variant="captionBold" color="secondaryText">
            {t('repot.signs', {
              yes: countYesAnswers(answers),
              total: REPOT_SIGNS.length,
            })}
          </Text>
          <Text
            variant="title"
            color={isPending ? 'text' : VERDICT_COLORS[verdict]}
          >
            {isPending
              ? t('repot.pending.title')
              : t(`repot.verdicts.${verdict}.title`)}
          </Text>
          <Text variant="caption" color="secondaryText">
            {isPending
              ? t('repot.pending.message', {
                  count: countOpenQuestions(answers),
                })
              : t(`repot.verdicts.${verdict}.message`)}
          </Text>
        </Column>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 10 },
  text: { flexShrink: 1 },
});
