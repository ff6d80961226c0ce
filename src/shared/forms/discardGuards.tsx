import {
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../navigation/routes';
import { ConfirmModal } from '../ui/ConfirmModal';
import { ModalFrame } from '../ui/ModalFrame';

function DiscardModal(props: {
  onConfirm: () => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmModal
      {...props}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
    />
  );
}

/** Asks before the screen closes, by any gesture or button, while `hasChanges`. */
export function DiscardGuard({
  hasChanges,
}: {
  hasChanges: boolean;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  return (
    blockedAction && (
      <DiscardModal
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}

interface FormModalProps {
  title: string;
  hasChanges: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A modal that asks before it closes while `hasChanges`. */
export function FormModal({
  title,
  hasChanges,
  onClose,
  children,
}: FormModalProps): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <ModalFrame
        title={title}
        onClose={hasChanges ? () => setIsAsking(true) : onClose}
      >
        {children}
      </ModalFrame>
      {isAsking && (
        <DiscardModal onConfirm={onClose} onClose={() => setIsAsking(false)} />
      )}
    </>
  );
}
