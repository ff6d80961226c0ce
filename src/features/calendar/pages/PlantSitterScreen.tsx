import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { addDays } from '../../../domain/calendarDate';
import { useLanguage, useToday } from '../../../shared/hooks/useAppState';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useContentStyle } from '../../../shared/hooks/useLayout';
import { useWrite } from '../../../shared/hooks/useWrite';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { Screen } from '../../../shared/ui/Screen';
import { EmptyState } from '../../../shared/ui/states';
import { Text } from '../../../shared/ui/Text';
import { AbsenceFields } from '../components/AbsenceFields';
import { SitterDayCard } from '../components/SitterDayCard';
import { useCareCalendar } from '../hooks/useCareCalendar';
import {
  type Absence,
  formatSitterSheet,
  listSitterDays,
} from '../sitterSheet';

export function PlantSitterScreen(): ReactElement {
  const { t } = useTranslation('calendar');
  const language = useLanguage();
  const formatters = useFormatters();
  const contentStyle = useContentStyle();
  const runWrite = useWrite();
  const today = useToday();
  const [absence, setAbsence] = useState<Absence>({
    firstDate: addDays(today, 1),
    lastDate: addDays(today, 7),
  });
  const calendar = useCareCalendar(absence.lastDate);
  const days = useMemo(
    () => listSitterDays(calendar, absence),
    [calendar, absence],
  );

  function shareSheet(): void {
    const text = formatSitterSheet(days, absence, language, formatters);
    runWrite(services => services.shareSheet.shareText(text));
  }

  return (
    <Screen title={t('sitter.title')}>
      <FlatList
        data={days}
        keyExtractor={day => day.date}
        renderItem={({ item }) => <SitterDayCard {...item} />}
        ListHeaderComponent={
          <Card>
            <Text color="secondaryText">{t('sitter.intro')}</Text>
            <AbsenceFields absence={absence} onChange={setAbsence} />
            <Button
              icon="share-variant-outline"
              label={t('sitter.share')}
              isDisabled={days.length === 0}
              onPress={shareSheet}
            />
          </Card>
        }
        ListEmptyComponent={
          <EmptyState illustration="done" message={t('sitter.empty')} />
        }
        initialNumToRender={2}
        windowSize={3}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}
