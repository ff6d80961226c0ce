import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import type { LeafTip } from '../../../content/species';
import { useAndroidBack } from '../../../shared/hooks/useAndroidBack';
import { useLanguage } from '../../../shared/hooks/useAppState';
import { Card } from '../../../shared/ui/Card';
import { IconButton } from '../../../shared/ui/IconButton';
import { Row } from '../../../shared/ui/Layout';
import { Text } from '../../../shared/ui/Text';
import { TipNumber } from './TipNumber';

interface Props {
  tips: readonly LeafTip[];
  index: number;
  onOpen: (index: number) => void;
  onClose: () => void;
}

export function TipCard({ tips, index, onOpen, onClose }: Props): ReactElement {
  const { t } = useTranslation('identify');
  const language = useLanguage();
  const title = tips[index]?.title[language];
  const text = tips[index]?.text[language];

  useAndroidBack(onClose);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      t('magnifier.tip', { title, text }),
    );
  }, [t, text, title]);

  return (
    <Card style={styles.card}>
      <Row>
        <TipNumber index={index} />
        <Text role="heading" variant="subtitle" style={styles.flexible}>
          {title}
        </Text>
        <IconButton
          icon="close"
          fill="raised"
          accessibilityLabel={t('magnifier.closeTip')}
          onPress={onClose}
        />
      </Row>
      <Text style={styles.text}>{text}</Text>
      <Row>
        <IconButton
          icon="chevron-left"
          fill="raised"
          accessibilityLabel={t('magnifier.previousTip')}
          onPress={() => onOpen((index + tips.length - 1) % tips.length)}
        />
        <Text
          variant="captionBold"
          color="secondaryText"
          isCentered
          style={styles.flexible}
        >
          {t('magnifier.position', { number: index + 1, total: tips.length })}
        </Text>
        <IconButton
          icon="chevron-right"
          fill="raised"
          accessibilityLabel={t('magnifier.nextTip')}
          onPress={() => onOpen((index + 1) % tips.length)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 4, paddingVertical: 10 },
  flexible: { flex: 1 },
  text: { flexGrow: 1 },
});
