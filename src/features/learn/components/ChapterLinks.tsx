import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  HISTORY_CHAPTERS,
  type HistoryChapter,
} from '../../../content/history';
import { joinDetails } from '../../../i18n/formatters';
import { useLanguage } from '../../../shared/hooks/useAppState';
import { useIsLargeText } from '../../../shared/hooks/useLayout';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { createStyles, GAP, RADII } from '../../../shared/theme';
import { Icon } from '../../../shared/ui/Icon';
import { Column } from '../../../shared/ui/Layout';
import { ListRow } from '../../../shared/ui/ListRow';
import { ChapterMotif } from './ChapterMotif';

const DIRECTION_ICONS = {
  next: 'arrow-right',
  previous: 'arrow-left',
} as const;

interface LinkProps {
  direction: keyof typeof DIRECTION_ICONS;
  chapter: HistoryChapter;
}

function ChapterLink({ direction, chapter }: LinkProps): ReactElement {
  const { t } = useTranslation('learn');
  const navigation = useAppNavigation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const styles = useStyles();
  return (
    <ListRow
      title={chapter.title[language]}
      detail={joinDetails(t(`history.${direction}`), chapter.era[language])}
      leading={
        !isLargeText && (
          <View style={styles.thumbnail}>
            <ChapterMotif chapter={chapter} />
          </View>
        )
      }
      trailing={<Icon name={DIRECTION_ICONS[direction]} color="accent" />}
      // Replaces the route, so that Back returns to the timeline from any chapter.
      onPress={() =>
        navigation.replace('HistoryChapter', { chapterId: chapter.id })
      }
      style={styles.link}
    />
  );
}

export function ChapterLinks({
  chapter,
}: {
  chapter: HistoryChapter;
}): ReactElement {
  const index = HISTORY_CHAPTERS.indexOf(chapter);
  const nextChapter = HISTORY_CHAPTERS[index + 1];
  const previousChapter = HISTORY_CHAPTERS[index - 1];
  return (
    <Column>
      {nextChapter && <ChapterLink direction="next" chapter={nextChapter} />}
      {previousChapter && (
        <ChapterLink direction="previous" chapter={previousChapter} />
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  link: {
    padding: GAP,
    borderRadius: RADII.row,
    backgroundColor: colors.surface,
  },
  thumbnail: { width: 56, height: 56, borderRadius: 14, overflow: 'hidden' },
}));
