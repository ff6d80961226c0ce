import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '../../../shared/ui/Screen';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { RoutinePreview } from '../components/routine/RoutinePreview';
import { ToolGrid } from '../components/ToolGrid';

export function CareScreen(): ReactElement {
  const { t } = useTranslation(['care', 'common']);
  return (
    <ScrollScreen title={t('common:tabs.CareTab')} isTabRoot>
      <RoutinePreview />
      <SectionHeader title={t('tools')} />
      <ToolGrid />
    </ScrollScreen>
  );
}
