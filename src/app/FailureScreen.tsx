import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useServices } from '../shared/hooks/useServices';
import { createStyles, GUTTER } from '../shared/theme';
import { Button } from '../shared/ui/Button';
import { EmptyState } from '../shared/ui/states';

interface Props {
  failure: 'crash' | 'tooNew' | 'unreadable';
  onRetry: () => void;
}

export function FailureScreen({ failure, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const styles = useStyles();

  useEffect(() => {
    device.hideLaunchScreen();
  }, [device]);

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration="error"
          title={t(`errors.${failure}Title`)}
          message={t(`errors.${failure}Message`)}
        >
          <Button
            label={t(
              failure === 'crash' ? 'errors.crashAction' : 'actions.retry',
            )}
            onPress={onRetry}
          />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: GUTTER },
}));
