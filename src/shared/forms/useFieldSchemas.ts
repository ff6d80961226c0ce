import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createFieldSchemas,
  type FieldSchemas,
} from '../../domain/fieldSchemas';
import { useToday } from '../hooks/useAppState';

/** Field schemas whose error messages are in the user's language. */
export function useFieldSchemas(): FieldSchemas {
  const { t } = useTranslation();
  const today = useToday();
  return useMemo(
    () =>
      createFieldSchemas(today, ({ code, ...values }) =>
        t(`validation.${code}`, { replace: values }),
      ),
    [t, today],
  );
}
