import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GardenPlant } from '../../../../domain/plant';
import {
  REPOT_SIGNS,
  type RepotAnswers,
  type RepotSign,
} from '../../../../domain/repotting';
import { useFormatters } from '../../../../shared/hooks/useFormatters';
import { useIsLargeText } from '../../../../shared/hooks/useLayout';
import { Card } from '../../../../shared/ui/Card';
import { Column, Row } from '../../../../shared/ui/Layout';
import { SegmentedControl } from '../../../../shared/ui/SegmentedControl';
import { Text } from '../../../../shared/ui/Text';

interface QuestionProps {
  question: string;
  hint?: string;
  answer: boolean | undefined;
  onAnswer: (answer: boolean) => void;
}

function Question({
  question,
  hint,
  answer,
  onAnswer,
}: QuestionProps): ReactElement {
  const { t } = useTranslation('care');
  const isLargeText = useIsLargeText();
  const Stack = isLargeText ? Column : Row;
  const selectedValue = answer ? 'yes' : 'no';
  return (
    <Stack gap={8}>
      <Column gap={0} isFlexible={!isLargeText}>
        <Text variant="label">{question}</Text>
        {hint && (
          <Text variant="caption" color="secondaryText">
            {hint}
          </Text>
        )}
      </Column>
      <View style={!isLargeText && styles.control}>
        <SegmentedControl
          accessibilityLabel={question}
          options={[
            { value: 'yes', label: t('repot.yes') },
            { value: 'no', label: t('repot.no') },
          ]}
          value={answer === undefined ? null : selectedValue}
          onChange={value => onAnswer(value === 'yes')}
        />
      </View>
    </Stack>
  );
}

interface Props {
  plant: GardenPlant | null;
  answers: RepotAnswers;
  onAnswer: (sign: RepotSign, answer: boolean) => void;
}

export function RepotQuestions({
  plant,
  answers,
  onAnswer,
}: Props): ReactElement {
  const { t } = useTranslation('care');
  const { formatDate } = useFormatters();
  const historyHint = plant
    ? t(plant.lastRepotOn ? 'repot.lastRepotted' : 'repot.acquired', {
        date: formatDate(plant.lastRepotOn ?? plant.acquiredOn),
      })
    : undefined;
  return (
    <Card>
      {REPOT_SIGNS.map(sign => (
        <Question
          key={sign}
          question={t(`repot.questions.${sign}`)}
          hint={sign === 'overTwelveMonths' ? historyHint : undefined}
          answer={answers[sign]}
          onAnswer={answer => onAnswer(sign, answer)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ control: { width: 112 } });
