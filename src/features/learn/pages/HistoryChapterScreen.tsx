import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  HISTORY_CHAPTERS,
  HISTORY_CHAPTERS_BY_ID,
} from '../../../content/history';
import { joinDetails } from '../../../i18n/formatters';
import { useLanguage } from '../../../shared/hooks/useAppState';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { RADII } from '../../../shared/theme';
import { Column } from '../../../shared/ui/Layout';
import { ScrollScreen } from '../../../shared/ui/Screen';
import { Text } from '../../../shared/ui/Text';
import { ChapterLinks } from '../components/ChapterLinks';
import { ChapterMotif } from '../components/ChapterMotif';
import { ChapterQuote } from '../components/ChapterQuote';

export function HistoryChapterScreen({
  route,
}: ScreenProps<'HistoryChapter'>): ReactElement {
  const { t } = useTranslation('learn');
  const language = useLanguage();
  const chapter = HISTORY_CHAPTERS_BY_ID[route.params.chapterId];
  const position = t('history.position', {
    order: chapter.order,
    total: HISTORY_CHAPTERS.length,
  });
  return (
    <ScrollScreen title={chapter.era[language]}>
      <View style={styles.motif}>
        <ChapterMotif chapter={chapter} />
      </View>
      <Column gap={18} style={styles.body}>
        <Column gap={4}>
          <Text variant="captionBold" color="accent">
            {joinDetails(position, chapter.years[language])}
          </Text>
          <Text role="heading" variant="header">
            {chapter.title[language]}
          </Text>
          <Text color="secondaryText">{chapter.summary[language]}</Text>
        </Column>
        {chapter.paragraphs.map(paragraph => (
          <Text key={paragraph.en} variant="reading" selectable>
            {paragraph[language]}
          </Text>
        ))}
      </Column>
      {chapter.quote && <ChapterQuote quote={chapter.quote} />}
      <ChapterLinks chapter={chapter} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  motif: { aspectRatio: 16 / 9, borderRadius: RADII.bar, overflow: 'hidden' },
  // The maximum width keeps lines under about 75 characters on a tablet.
  body: { alignSelf: 'center', width: '100%', maxWidth: 620, padding: 6 },
});
