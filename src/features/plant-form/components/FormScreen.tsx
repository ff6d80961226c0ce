import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import {
  type FieldValues,
  FormProvider,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Services } from '../../../services';
import { DiscardGuard } from '../../../shared/forms/discardGuards';
import { useWrite } from '../../../shared/hooks/useWrite';
import { createStyles, GUTTER, RADII, useTheme } from '../../../shared/theme';
import { Button } from '../../../shared/ui/Button';
import { Gradient } from '../../../shared/ui/Gradient';
import { ScrollContent, Screen } from '../../../shared/ui/Screen';

const FOOTER_PADDING = 10;

interface Props<Input extends FieldValues, Output, Result> {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  /** Text recovered after the process ended; it counts as a change. */
  draft?: Record<string, string>;
  save: (services: Services, values: Output) => Promise<Result>;
  /** Leaves the screen. */
  onSaved: (result: Result) => void;
  children: ReactNode;
}

/** A form with a Save button above the keyboard. A failed save keeps the input; leaving it asks first. */
export function FormScreen<Input extends FieldValues, Output, Result>({
  title,
  form,
  draft,
  save,
  onSaved,
  children,
}: Props<Input, Output, Result>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const runWrite = useWrite();
  const [saved, setSaved] = useState<{ result: Result } | null>(null);
  const { isDirty, isSubmitting } = form.formState;
  const { getValues, reset } = form;

  useEffect(() => {
    if (draft) {
      reset({ ...getValues(), ...draft }, { keepDefaultValues: true });
    }
  }, [draft, getValues, reset]);

  // The screen leaves in an effect, after the discard guard has let go.
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (saved) {
      handleSaved(saved.result);
    }
  }, [saved]);

  const submitForm = form.handleSubmit(values =>
    runWrite(async services =>
      setSaved({ result: await save(services, values) }),
    ),
  );

  return (
    <Screen title={title}>
      <FormProvider {...form}>
        <ScrollContent>{children}</ScrollContent>
      </FormProvider>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        style={[
          styles.footer,
          { paddingBottom: insets.bottom + FOOTER_PADDING },
        ]}
      >
        <Gradient
          shape="horizontal"
          from={colors.barStart}
          to={colors.barEnd}
        />
        <Button
          label={t('actions.save')}
          isBusy={isSubmitting || saved !== null}
          onPress={submitForm}
        />
      </KeyboardStickyView>
      <DiscardGuard hasChanges={isDirty && saved === null} />
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    paddingTop: FOOTER_PADDING,
    paddingHorizontal: GUTTER,
    borderTopLeftRadius: RADII.bar,
    borderTopRightRadius: RADII.bar,
    overflow: 'hidden',
    boxShadow: `0 -1px 6px ${colors.barShadow}`,
  },
}));
