import { useState } from 'react';
import { NUMBER_LIMITS } from '../../../domain/limits';
import { useFieldSchemas } from '../../../shared/forms/useFieldSchemas';

export interface DistanceField {
  text: string;
  setText: (text: string) => void;
  /** Null while `text` is invalid. */
  distanceM: number | null;
  error: string | undefined;
}

/** The distance from the window, validated at each keystroke because the reading is live. */
export function useDistanceField(): DistanceField {
  const schemas = useFieldSchemas();
  const [text, setText] = useState('1');
  const { data, error } = schemas
    .decimal(NUMBER_LIMITS.windowDistanceM)
    .safeParse(text);
  return {
    text,
    setText,
    distanceM: data ?? null,
    error: error?.issues[0]?.message,
  };
}
