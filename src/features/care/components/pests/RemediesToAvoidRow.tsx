import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { REMEDIES_TO_AVOID } from '../../../../content/pests';
import { useLanguage } from '../../../../shared/hooks/useAppState';
import { IconDisc } from '../../../../shared/ui/Icon';
import { Column } from '../../../../shared/ui/Layout';
import { ModalFrame } from '../../../../shared/ui/ModalFrame';
import { TaskTile } from '../../../../shared/ui/TaskTile';
import { Text } from '../../../../shared/ui/Text';

export function RemediesToAvoidRow(): ReactElement {
  const { t } = useTranslation('care');
  const language = useLanguage();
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
            <Column key={id} accessible gap={2}>
              <Text variant="subtitle" color="danger">
                {name[language]}
              </Text>
              <Text color="secondaryText">{reason[language]}</Text>
            </Column>
          ))}
        </ModalFrame>
      )}
    </>
  );
}
