import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

/** Registers an open modal and returns the function that unregisters it. */
type RegisterModal = () => () => void;

export const ModalHostContext = createContext<RegisterModal | null>(null);

/** Hides its children from screen readers while a modal covers them. */
export function ModalHost({ children }: { children: ReactNode }): ReactElement {
  const [modalCount, setModalCount] = useState(0);
  const registerModal = useCallback(() => {
    setModalCount(count => count + 1);
    return () => setModalCount(count => count - 1);
  }, []);
  return (
    <ModalHostContext value={registerModal}>
      <View
        aria-hidden={modalCount > 0}
        collapsable={false}
        style={styles.host}
      >
        {children}
      </View>
    </ModalHostContext>
  );
}

const styles = StyleSheet.create({ host: { flex: 1 } });
