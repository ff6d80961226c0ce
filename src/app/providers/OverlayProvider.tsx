import { type ReactElement, type ReactNode, useState } from 'react';
import { Portal } from 'react-native-paper';
import {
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
  return (
    <SnackbarContext value={setMessage}>
      <SnackbarVisibilityContext value={message !== null}>
        <Portal.Host>
          <ModalHost>{children}</ModalHost>
        </Portal.Host>
      </SnackbarVisibilityContext>
      {message && <TopSnackbar message={message} onChange={setMessage} />}
    </SnackbarContext>
  );
}
