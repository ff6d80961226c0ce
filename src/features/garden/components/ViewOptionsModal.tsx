import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../../shared/hooks/useAppState';
import { useUpdateSettings } from '../../../shared/hooks/useWrite';
import { MenuModal } from '../../../shared/ui/MenuModal';

interface Props {
  isGridOffered: boolean;
  onClose: () => void;
}

export function ViewOptionsModal({
  isGridOffered,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation('garden');
  const updateSettings = useUpdateSettings();
  const sort = useSetting('gardenSort');
  const isGrid = useSetting('gardenLayout') === 'grid';
  return (
    <MenuModal
      title={t('view.title')}
      onClose={onClose}
      items={[
        {
          icon: 'sort-clock-ascending-outline',
          label: t('view.byDue'),
          isSelected: sort === 'due',
          onPress: () => updateSettings({ gardenSort: 'due' }),
        },
        {
          icon: 'sort-alphabetical-ascending',
          label: t('view.byName'),
          isSelected: sort === 'name',
          onPress: () => updateSettings({ gardenSort: 'name' }),
        },
        (isGridOffered || isGrid) && {
          icon: isGrid ? 'view-carousel-outline' : 'view-grid-outline',
          label: t(isGrid ? 'view.showScroll' : 'view.showGrid'),
          onPress: () =>
            updateSettings({ gardenLayout: isGrid ? 'scroll' : 'grid' }),
        },
      ]}
    />
  );
}
