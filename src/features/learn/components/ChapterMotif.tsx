import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { HistoryChapter } from '../../../content/history';

/** Decorative. Fills its parent. */
export function ChapterMotif({
  chapter,
}: {
  chapter: HistoryChapter;
}): ReactElement {
  return (
    <Image
      aria-hidden
      source={chapter.motif}
      resizeMode="cover"
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({ image: { width: '100%', height: '100%' } });
