import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';
import { useIsLargeText } from '../../../shared/hooks/useLayout';
import { type ColorName, createStyles, RADII } from '../../../shared/theme';
import { IconDisc, type IconName } from '../../../shared/ui/Icon';
import {
  Illustration,
  type IllustrationName,
} from '../../../shared/ui/Illustration';
import { Column } from '../../../shared/ui/Layout';
import { ListRow } from '../../../shared/ui/ListRow';
import { FadeIn } from '../../../shared/ui/motion';
import { Text } from '../../../shared/ui/Text';
import { Tick } from '../../../shared/ui/Tick';

const MIN_ILLUSTRATION_WIDTH = 110;
const MAX_ILLUSTRATION_WIDTH = 288;
/** Approximate heights: the bars with the question, and one option. */
const FIXED_HEIGHT = 360;
const OPTION_HEIGHT = 68;

export interface AnswerOption<Value> {
  value: Value;
  icon: IconName;
  label: string;
  detail: string;
}

export interface AnswerProps<Value> {
  value: Value | undefined;
  onAnswer: (value: Value) => void;
}

interface Props<Value> extends AnswerProps<Value> {
  illustration: IllustrationName;
  color: ColorName;
  question: string;
  hint: string;
  options: readonly AnswerOption<Value>[];
}

/** The picture takes the height that the bars, the question and the options leave. */
function useIllustrationWidth(optionCount: number): number {
  const { height } = useWindowDimensions();
  const freeHeight = height - FIXED_HEIGHT - optionCount * OPTION_HEIGHT;
  return Math.min(
    MAX_ILLUSTRATION_WIDTH,
    Math.max(MIN_ILLUSTRATION_WIDTH, (freeHeight * 4) / 3),
  );
}

export function WizardQuestion<Value>({
  illustration,
  color,
  question,
  hint,
  options,
  value,
  onAnswer,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const illustrationWidth = useIllustrationWidth(options.length);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(question);
  }, [question]);
  return (
    <>
      <Illustration name={illustration} width={illustrationWidth} />
      <Column gap={2} style={styles.question}>
        <Text role="heading" variant="title" isCentered>
          {question}
        </Text>
        <Text variant="caption" color="secondaryText" isCentered>
          {hint}
        </Text>
      </Column>
      <Column role="radiogroup" aria-label={question} gap={8}>
        {options.map((option, index) => {
          const isSelected = option.value === value;
          return (
            <FadeIn key={option.label} index={index}>
              <ListRow
                role="radio"
                aria-checked={isSelected}
                title={option.label}
                detail={option.detail}
                leading={
                  !isLargeText && (
                    <IconDisc name={option.icon} color={color} size={40} />
                  )
                }
                trailing={<Tick isChecked={isSelected} />}
                onPress={() => onAnswer(option.value)}
                style={[styles.option, isSelected && styles.selectedOption]}
              />
            </FadeIn>
          );
        })}
      </Column>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  question: { marginBottom: 4 },
  option: {
    padding: 8,
    paddingHorizontal: 12,
    borderRadius: RADII.row,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.accent },
}));
