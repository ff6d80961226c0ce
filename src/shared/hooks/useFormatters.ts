import { useMemo } from 'react';
import { createFormatters, type Formatters } from '../../i18n/formatters';
import { useLanguage, useSetting, useToday } from './useAppState';

export function useFormatters(): Formatters {
  const language = useLanguage();
  const unit = useSetting('unit');
  const today = useToday();
  return useMemo(
    () => createFormatters(language, unit, today),
    [language, unit, today],
  );
}
