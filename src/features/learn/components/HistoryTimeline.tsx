import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HISTORY_CHAPTERS } from '../../../content/history';
import { Column } from '../../../shared/ui/Layout';
import { FadeIn } from '../../../shared/ui/motion';
import { ScrollContent } from '../../../shared/ui/Screen';
import { Text } from '../../../shared/ui/Text';
import { TimelineItem } from './TimelineItem';

export function HistoryTimeline(): ReactElement {
  const { t } = useTranslation('learn');
  return (
    <ScrollContent>
      <Column gap={2} style={styles.intro}>
        <Text role="heading" variant="title">
          {t('history.heading')}
        </Text>
        <Text color="secondaryText">{t('history.intro')}</Text>
      </Column>
      <Column gap={0}>
        {HISTORY_CHAPTERS.map((chapter, index) => (
          <FadeIn key={chapter.id} index={index}>
            <TimelineItem
              chapter={chapter}
              isLast={index === HISTORY_CHAPTERS.length - 1}
            />
          </FadeIn>
        ))}
      </Column>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ intro: { paddingVertical: 6 } });
