import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type Credit,
  LIBRARY_CREDITS,
  RESOURCE_CREDITS,
} from '../../../content/licences';
import { ListRow } from '../../../shared/ui/ListRow';
import { Notice } from '../../../shared/ui/Notice';
import { ScrollScreen } from '../../../shared/ui/Screen';
import { SettingsCard } from '../../../shared/ui/SettingsCard';
import { LicenceModal } from '../components/LicenceModal';

const SECTIONS = [
  { id: 'resources', credits: RESOURCE_CREDITS },
  { id: 'libraries', credits: LIBRARY_CREDITS },
] as const;

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const [openCredit, setOpenCredit] = useState<Credit | null>(null);
  return (
    <ScrollScreen title={t('licences.title')}>
      <Notice icon="heart-outline" message={t('licences.intro')} />
      {SECTIONS.map(({ id, credits }) => (
        <SettingsCard key={id} title={t(`licences.${id}`)}>
          {credits.map(credit => (
            <ListRow
              key={credit.name}
              title={credit.name}
              detail={credit.licence}
              onPress={() => setOpenCredit(credit)}
            />
          ))}
        </SettingsCard>
      ))}
      {openCredit && (
        <LicenceModal credit={openCredit} onClose={() => setOpenCredit(null)} />
      )}
    </ScrollScreen>
  );
}
