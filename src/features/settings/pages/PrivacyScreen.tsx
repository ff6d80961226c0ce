import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/ui/Notice';
import { ScrollScreen } from '../../../shared/ui/Screen';
import { EmptyState } from '../../../shared/ui/states';

const TOPICS = [
  { id: 'storage', icon: 'cellphone-lock', color: 'accent' },
  { id: 'photos', icon: 'image-outline', color: 'repot' },
  { id: 'weather', icon: 'weather-partly-cloudy', color: 'fertilise' },
  { id: 'crashes', icon: 'lifebuoy', color: 'water' },
  { id: 'control', icon: 'hand-back-right-outline', color: 'accent' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <ScrollScreen title={t('privacy.title')}>
      <EmptyState
        illustration="garden"
        title={t('privacy.headline')}
        message={t('privacy.summary')}
        isCompact
      />
      {TOPICS.map(({ id, icon, color }) => (
        <Notice
          key={id}
          icon={icon}
          color={color}
          title={t(`privacy.topics.${id}.title`)}
          message={t(`privacy.topics.${id}.body`)}
        />
      ))}
    </ScrollScreen>
  );
}
