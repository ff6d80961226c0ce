import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Column } from './Layout';
import { ModalFrame } from './ModalFrame';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The button is busy until a returned promise settles. */
  onConfirm: () => Promise<unknown> | void;
  onClose: () => void;
}

export function ConfirmModal({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isBusy, setIsBusy] = useState(false);

  async function handleConfirm(): Promise<void> {
    setIsBusy(true);
    await onConfirm();
    setIsBusy(false);
  }

  return (
    <ModalFrame title={title} onClose={onClose}>
      <Text color="secondaryText">{message}</Text>
      <Column gap={8}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isBusy={isBusy}
          onPress={handleConfirm}
        />
        <Button
          label={cancelLabel ?? t('actions.cancel')}
          variant="secondary"
          onPress={onClose}
        />
      </Column>
    </ModalFrame>
  );
}
