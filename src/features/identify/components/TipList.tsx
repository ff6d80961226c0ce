import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LeafTip } from '../../../content/species';
import { useLanguage } from '../../../shared/hooks/useAppState';
import { Card } from '../../../shared/ui/Card';
import { ListRow } from '../../../shared/ui/ListRow';
import { TipNumber } from './TipNumber';

interface Props {
  tips: readonly LeafTip[];
  onOpen: (index: number) => void;
}

/** The alternative to the hotspots. A screen reader reads each tip in full. */
export function TipList({ tips, onOpen }: Props): ReactElement {
  const { t } = useTranslation('identify');
  const language = useLanguage();
  return (
    <Card style={styles.card}>
      {tips.map(({ title, text }, index) => (
        <ListRow
          key={index}
          aria-label={t('magnifier.tip', {
            title: title[language],
            text: text[language],
          })}
          title={title[language]}
          leading={<TipNumber index={index} />}
          onPress={() => onOpen(index)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 4 },
});
