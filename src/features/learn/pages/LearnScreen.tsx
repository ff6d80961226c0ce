import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../shared/ui/Screen';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';
import { GlossaryGrid } from '../components/GlossaryGrid';
import { HistoryTimeline } from '../components/HistoryTimeline';
import { useGlossaryFilter } from '../hooks/useGlossaryFilter';

const SECTIONS = ['glossary', 'history'] as const;
type Section = (typeof SECTIONS)[number];

export function LearnScreen(): ReactElement {
  const { t } = useTranslation(['learn', 'common']);
  const [section, setSection] = useState<Section>('glossary');
  const filter = useGlossaryFilter();
  const title = t('common:tabs.LearnTab');
  return (
    <Screen
      title={title}
      isTabRoot
      accessory={
        <SegmentedControl
          accessibilityLabel={title}
          options={SECTIONS.map(value => ({
            value,
            label: t(`${value}.title`),
          }))}
          value={section}
          onChange={setSection}
        />
      }
    >
      {section === 'glossary' ? (
        <GlossaryGrid filter={filter} />
      ) : (
        <HistoryTimeline />
      )}
    </Screen>
  );
}
