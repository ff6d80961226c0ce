import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listAiringWindows } from '../../../data/repositories/airingWindows';
import type { AiringWindow } from '../../../domain/airing';
import { useSeason } from '../../../shared/hooks/useAppState';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';
import { Button } from '../../../shared/ui/Button';
import { GlossaryLinks } from '../../../shared/ui/GlossaryTerm';
import { Notice } from '../../../shared/ui/Notice';
import { ScrollScreen } from '../../../shared/ui/Screen';
import { EmptyState, QueryFallback } from '../../../shared/ui/states';
import { AiringDayCard } from '../components/airing/AiringDayCard';
import { AiringTile } from '../components/airing/AiringTile';
import { AiringWindowModal } from '../components/airing/AiringWindowModal';
import { BlockedRemindersNotice } from '../components/airing/BlockedRemindersNotice';

export function VentilationScreen(): ReactElement {
  const { t } = useTranslation('care');
  const season = useSeason();
  const query = useDatabaseQuery(['airingWindows'], listAiringWindows);
  const [editor, setEditor] = useState<{ airingWindow?: AiringWindow } | null>(
    null,
  );
  const airingWindows = query.data;

  if (airingWindows === undefined) {
    return (
      <ScrollScreen title={t('airing.title')}>
        <QueryFallback query={query} />
      </ScrollScreen>
    );
  }

  const addButton = (
    <Button label={t('airing.add')} icon="plus" onPress={() => setEditor({})} />
  );
  return (
    <ScrollScreen title={t('airing.title')}>
      {airingWindows.length === 0 ? (
        <EmptyState
          illustration="airing"
          title={t('airing.empty.title')}
          message={t('airing.empty.message')}
        >
          {addButton}
        </EmptyState>
      ) : (
        <>
          <AiringDayCard airingWindows={airingWindows} />
          {airingWindows.some(({ remind }) => remind) && (
            <BlockedRemindersNotice />
          )}
          {airingWindows.map(airingWindow => (
            <AiringTile
              key={airingWindow.id}
              airingWindow={airingWindow}
              onEdit={() => setEditor({ airingWindow })}
            />
          ))}
          {addButton}
          <Notice
            icon="window-open-variant"
            title={t(`airing.seasons.${season}.title`)}
            message={t(`airing.seasons.${season}.message`)}
          />
          <GlossaryLinks termIds={['ventilation', 'humidity']} fill="surface" />
        </>
      )}
      {editor && (
        <AiringWindowModal
          airingWindow={editor.airingWindow}
          airingWindows={airingWindows}
          onClose={() => setEditor(null)}
        />
      )}
    </ScrollScreen>
  );
}
