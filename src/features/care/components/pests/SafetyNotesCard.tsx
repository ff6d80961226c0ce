import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PestGuide } from '../../../../content/pests';
import { useLanguage } from '../../../../shared/hooks/useAppState';
import { Card } from '../../../../shared/ui/Card';
import { IconDisc } from '../../../../shared/ui/Icon';
import { Column, Row } from '../../../../shared/ui/Layout';
import { SectionHeader } from '../../../../shared/ui/SectionHeader';
import { Text } from '../../../../shared/ui/Text';

export function SafetyNotesCard({
  notes,
}: {
  notes: PestGuide['safetyNotes'];
}): ReactElement {
  const { t } = useTranslation('care');
  const language = useLanguage();
  return (
    <Card>
      <Row>
        <IconDisc name="paw" color="fertilise" size={40} />
        <Column isFlexible>
          <SectionHeader title={t('pests.safety')} />
        </Column>
      </Row>
      {notes.map(note => (
        <Text key={note.en} color="secondaryText">
          {note[language]}
        </Text>
      ))}
    </Card>
  );
}
