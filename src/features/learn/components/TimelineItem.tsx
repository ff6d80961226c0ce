import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { HistoryChapter } from '../../../content/history';
import { useLanguage } from '../../../shared/hooks/useAppState';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { createStyles, GAP, GUTTER } from '../../../shared/theme';
import { Column, Row } from '../../../shared/ui/Layout';
import { PictureCard } from '../../../shared/ui/PictureCard';
import { Text } from '../../../shared/ui/Text';
import { ChapterMotif } from './ChapterMotif';

const DOT_SIZE = 12;
const MOTIF_ASPECT_RATIO = 2.1;

interface Props {
  chapter: HistoryChapter;
  isLast: boolean;
}

export function TimelineItem({ chapter, isLast }: Props): ReactElement {
  const navigation = useAppNavigation();
  const language = useLanguage();
  const styles = useStyles();
  return (
    <Row style={styles.item}>
      <View style={styles.axis}>
        <View style={styles.dot} />
        {!isLast && <View style={styles.line} />}
      </View>
      <Column gap={8} isFlexible style={!isLast && styles.spacing}>
        <Row isWrapping gap={0} style={styles.era}>
          <Text
            role="heading"
            variant="subtitle"
            color="accent"
            style={styles.eraText}
          >
            {chapter.era[language]}
          </Text>
          <Text variant="caption" color="secondaryText" style={styles.eraText}>
            {chapter.years[language]}
          </Text>
        </Row>
        <PictureCard
          picture={<ChapterMotif chapter={chapter} />}
          aspectRatio={MOTIF_ASPECT_RATIO}
          onPress={() =>
            navigation.navigate('HistoryChapter', { chapterId: chapter.id })
          }
        >
          <Text variant="subtitle">{chapter.title[language]}</Text>
          <Text variant="caption" color="secondaryText">
            {chapter.summary[language]}
          </Text>
        </PictureCard>
      </Column>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  item: { alignItems: 'stretch' },
  axis: { alignItems: 'center', gap: 6, paddingTop: 6 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: colors.accent,
  },
  line: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.border },
  spacing: { paddingBottom: GUTTER + 4 },
  era: {
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: GAP,
  },
  eraText: { flexShrink: 1 },
}));
