import { type ReactElement, type ReactNode, useState } from 'react';
import { Portal } from 'react-native-paper';
import {
  SetHasBackButtonContext,
  SnackbarContext,
  type SnackbarMessage,
  SnackbarVisibilityContext,
} from '../../shared/hooks/useSnackbar';
import { ModalHost } from '../../shared/ui/ModalHost';
import { TopSnackbar } from './TopSnackbar';

/** Stacks modals over the screens, and the snackbar over both. */
export function OverlayProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);
  const [hasBackButton, setHasBackButton] = useState(false);
  return (
    <SnackbarContext value={setMessage}>
      <SnackbarVisibilityContext value={message !== null}>
        <SetHasBackButtonContext value={setHasBackButton}>
          <Portal.Host>
            <ModalHost>{children}</ModalHost>
          </Portal.Host>
        </SetHasBackButtonContext>
      </SnackbarVisibilityContext>
      {message && (
        <TopSnackbar
          message={message}
          hasBackButton={hasBackButton}
          onChange={setMessage}
        />
      )}
    </SnackbarContext>
  );
}
