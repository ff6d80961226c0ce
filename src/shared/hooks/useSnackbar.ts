import { createContext } from 'react';
import type { Undo } from '../../data/plantChanges';
import { useRequiredContext } from './useRequiredContext';

export interface SnackbarMessage {
  text: string;
  isError?: boolean;
  undo?: Undo;
}

export type ShowSnackbar = (message: SnackbarMessage) => void;

export const SnackbarContext = createContext<ShowSnackbar | null>(null);

export const SnackbarVisibilityContext = createContext(false);

/** The focused screen's header reports whether the snackbar must leave room for a Back button. */
export const SetHasBackButtonContext = createContext<
  (hasBackButton: boolean) => void
>(() => {});

export function useSnackbar(): ShowSnackbar {
  return useRequiredContext(SnackbarContext);
}
