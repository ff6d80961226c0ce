import type { ComponentProps } from 'react';
import type { ReactElement } from 'react';
import type { RoutineItem, TaskSource } from '../../../../domain/routine';
import type { ColorName } from '../../../../shared/theme';
import { CARE_STYLES } from '../../../../shared/ui/careStyles';
import { IconDisc, type IconName } from '../../../../shared/ui/Icon';
import { PlantThumbnail } from '../../../../shared/ui/PlantImage';
import { TaskTile } from '../../../../shared/ui/TaskTile';
import { useTaskText } from '../../hooks/useTaskText';

const SOURCE_STYLES: Record<TaskSource, { icon: IconName; color: ColorName }> =
  {
    water: CARE_STYLES.water,
    fertilise: CARE_STYLES.fertilise,
    airing: { icon: 'weather-windy', color: 'accent' },
    custom: { icon: 'star-four-points-outline', color: 'repot' },
  };

interface Props extends Pick<
  ComponentProps<typeof TaskTile>,
  'handle' | 'accessory' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  item: RoutineItem;
  hasPicture: boolean;
  onToggle: (item: RoutineItem) => void;
}

export function RoutineTile({
  item,
  hasPicture,
  onToggle,
  ...tileProps
}: Props): ReactElement {
  const text = useTaskText(item);
  const { icon, color } = SOURCE_STYLES[item.source];
  const picture =
    'plant' in item ? (
      <PlantThumbnail plant={item.plant} />
    ) : (
      <IconDisc name={icon} color={color} size={46} />
    );
  return (
    <TaskTile
      {...tileProps}
      {...text}
      color={color}
      isDone={item.isDone}
      titleColor={item.isDone ? 'secondaryText' : 'text'}
      leading={hasPicture && picture}
      onPress={() => onToggle(item)}
    />
  );
}
