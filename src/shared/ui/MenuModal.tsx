import type { ReactElement } from 'react';
import { IconDisc, type IconName } from './Icon';
import { Column } from './Layout';
import { ListRow } from './ListRow';
import { ModalFrame } from './ModalFrame';
import { Tick } from './Tick';

export interface MenuItem {
  icon: IconName;
  label: string;
  detail?: string;
  isDestructive?: boolean;
  /** When defined, the item is one option of a choice. */
  isSelected?: boolean;
  onPress: () => void;
}

interface Props {
  title: string;
  /** `false` entries are skipped. */
  items: readonly (MenuItem | false)[];
  /** Also called before an item's `onPress`. */
  onClose: () => void;
}

export function MenuModal({ title, items, onClose }: Props): ReactElement {
  return (
    <ModalFrame title={title} onClose={onClose}>
      <Column gap={4}>
        {items
          .filter(item => item !== false)
          .map(
            ({ icon, label, detail, isDestructive, isSelected, onPress }) => (
              <ListRow
                key={label}
                role={isSelected === undefined ? 'button' : 'radio'}
                aria-checked={isSelected}
                title={label}
                detail={detail}
                titleColor={isDestructive ? 'danger' : 'text'}
                leading={
                  <IconDisc
                    name={icon}
                    size={40}
                    color={isDestructive ? 'danger' : 'accent'}
                  />
                }
                trailing={
                  isSelected === undefined ? null : (
                    <Tick isChecked={isSelected} />
                  )
                }
                onPress={() => {
                  onClose();
                  onPress();
                }}
              />
            ),
          )}
      </Column>
    </ModalFrame>
  );
}
