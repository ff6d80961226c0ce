import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { REMEDIES_TO_AVOID } from '../../../../content/pests';
import { useLanguage } from '../../../../shared/hooks/useAppState';
import { createStyles, RADII } from '../../../../shared/theme';
import { Icon, IconDisc } from '../../../../shared/ui/Icon';
import { Column, Row } from '../../../../shared/ui/Layout';
import { ModalFrame } from '../../../../shared/ui/ModalFrame';
import { TaskTile } from '../../../../shared/ui/TaskTile';
import { Text } from '../../../../shared/ui/Text';

export function RemediesToAvoidRow(): ReactElement {
  const { t } = useTranslation('care');
  const language = useLanguage();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TaskTile
        color="danger"
        title={t('pests.avoid.title')}
        detail={t('pests.avoid.summary')}
        leading={<IconDisc name="cancel" color="danger" size={46} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalFrame
          title={t('pests.avoid.title')}
          onClose={() => setIsOpen(false)}
        >
          {REMEDIES_TO_AVOID.map(({ id, name, reason }) => (
            <Column key={id} accessible gap={6} style={styles.remedy}>
              <Row gap={8}>
                <Icon name="cancel" color="danger" />
                <Text variant="subtitle" style={styles.name}>
                  {name[language]}
                </Text>
              </Row>
              <Text color="secondaryText">{reason[language]}</Text>
            </Column>
          ))}
        </ModalFrame>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  remedy: {
    padding: 14,
    borderRadius: RADII.row,
    backgroundColor: colors.raised,
  },
  name: { flex: 1 },
}));
