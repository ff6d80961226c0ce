import type { ReactElement } from 'react';
import type { HistoryQuote } from '../../../content/history';
import { useLanguage } from '../../../shared/hooks/useAppState';
import { createStyles } from '../../../shared/theme';
import { Card } from '../../../shared/ui/Card';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';

/** Sets each clause on its own line, as classical verse is printed. */
function breakAfterCommas(text: string): string {
  return text.replaceAll('，', '，\n');
}

export function ChapterQuote({ quote }: { quote: HistoryQuote }): ReactElement {
  const language = useLanguage();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Icon name="format-quote-open" size={28} color="accent" />
      <Text
        variant="title"
        accessibilityLanguage="zh-CN"
        isCentered
        style={styles.original}
      >
        {breakAfterCommas(quote.original)}
      </Text>
      {language === 'en' && (
        <Text variant="reading" isCentered>
          {quote.translation}
        </Text>
      )}
      <Text variant="caption" color="secondaryText" isCentered>
        {quote.source[language]}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  card: { alignItems: 'center', gap: 8, paddingBottom: 20 },
  original: { lineHeight: 32 },
}));
