import type { ReactElement } from 'react';
import { type Credit, LICENCE_TEXTS } from '../../../content/licences';
import { ModalFrame } from '../../../shared/ui/ModalFrame';
import { Text } from '../../../shared/ui/Text';

interface Props {
  credit: Credit;
  onClose: () => void;
}

export function LicenceModal({ credit, onClose }: Props): ReactElement {
  return (
    <ModalFrame title={credit.name} onClose={onClose}>
      <Text variant="captionBold" color="accent">
        {credit.licence}
      </Text>
      <Text selectable>{credit.notice}</Text>
      <Text selectable variant="caption" color="secondaryText">
        {LICENCE_TEXTS[credit.licence]?.join('\n\n')}
      </Text>
    </ModalFrame>
  );
}
