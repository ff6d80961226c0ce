import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  HISTORY_CHAPTERS,
  HISTORY_CHAPTERS_BY_ID,
} from '../../../content/history';
import { joinDetails } from '../../../i18n/formatters';
import { useLanguage } from '../../../shared/hooks/useAppState';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { Column } from '../../../shared/ui/Layout';
import { PictureCard } from '../../../shared/ui/PictureCard';
import { ScrollScreen } from '../../../shared/ui/Screen';
import { Text } from '../../../shared/ui/Text';
import { ChapterLinks } from '../components/ChapterLinks';
import { ChapterMotif, MOTIF_ASPECT_RATIO } from '../components/ChapterMotif';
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
      <PictureCard
        picture={<ChapterMotif chapter={chapter} />}
        aspectRatio={MOTIF_ASPECT_RATIO}
      >
        <Text variant="captionBold" color="accent">
          {joinDetails(position, chapter.years[language])}
        </Text>
        <Text role="heading" variant="header">
          {chapter.title[language]}
        </Text>
        <Text color="secondaryText">{chapter.summary[language]}</Text>
      </PictureCard>
      <Column gap={18} style={styles.body}>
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
  // The maximum width keeps lines under about 75 characters on a tablet.
  body: { alignSelf: 'center', maxWidth: 620, padding: 6 },
});
