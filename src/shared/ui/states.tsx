import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsShortScreen } from '../hooks/useLayout';
import { GAP, GUTTER, useTheme } from '../theme';
import { Button } from './Button';
import { Illustration, type IllustrationName } from './Illustration';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title?: string;
  message: string;
  /** A smaller picture, for a part of a screen. */
  isCompact?: boolean;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  isCompact = false,
  children,
}: EmptyStateProps): ReactElement {
  const isShortScreen = useIsShortScreen();
  const pictureWidth = (isCompact ? 140 : 220) * (isShortScreen ? 0.7 : 1);
  return (
    <View style={[styles.state, isShortScreen && styles.shortState]}>
      <Illustration name={illustration} width={pictureWidth} />
      <Column gap={4}>
        {title && (
          <Text role="heading" variant="title" isCentered>
            {title}
          </Text>
        )}
        <Text color="secondaryText" isCentered>
          {message}
        </Text>
      </Column>
      {children && (
        <Column gap={8} style={styles.actions}>
          {children}
        </Column>
      )}
    </View>
  );
}

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={t('loading')} color={colors.accent} />
    </View>
  );
}

/** What to show in place of a query's data while it has none. */
export function QueryFallback({
  query,
}: {
  query: { isError: boolean; refetch: () => unknown };
}): ReactElement {
  const { t } = useTranslation();
  return query.isError ? (
    <EmptyState illustration="error" message={t('errors.read')} isCompact>
      <Button label={t('actions.retry')} onPress={query.refetch} />
    </EmptyState>
  ) : (
    <LoadingState />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: GAP,
    padding: GUTTER,
  },
  shortState: { paddingVertical: 0 },
  actions: {
    alignSelf: 'center',
    minWidth: 220,
    maxWidth: '100%',
    marginTop: 4,
  },
});
