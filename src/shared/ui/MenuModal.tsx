import type { ReactElement } from 'react';
import { IconDisc, type IconName } from './Icon';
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

export function MenuRow({
  icon,
  label,
  detail,
  isDestructive,
  isSelected,
  onPress,
}: MenuItem): ReactElement {
  return (
    <ListRow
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
        isSelected === undefined ? null : <Tick isChecked={isSelected} />
      }
      onPress={onPress}
    />
  );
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
      {items
        .filter(item => item !== false)
        .map(item => (
          <MenuRow
            key={item.label}
            {...item}
            onPress={() => {
              onClose();
              item.onPress();
            }}
          />
        ))}
    </ModalFrame>
  );
}
