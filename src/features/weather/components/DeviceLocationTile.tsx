import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermissionStatus } from '../../../shared/hooks/usePermission';
import { useServices } from '../../../shared/hooks/useServices';
import { IconDisc } from '../../../shared/ui/Icon';
import { LocationTile } from './LocationTile';

interface Props {
  isSelected: boolean;
  onChoose: () => void;
}

/** Absent without a weather source. While the permission is denied, it opens the system settings. */
export function DeviceLocationTile({
  isSelected,
  onChoose,
}: Props): ReactElement | null {
  const { t } = useTranslation('weather');
  const { permissions, weatherSource } = useServices();
  const status = usePermissionStatus('location');
  const isDenied = status === 'denied';
  if (weatherSource === null) {
    return null;
  }
  return (
    <LocationTile
      title={t('actions.useLocation')}
      detail={t(`cityPicker.${isDenied ? 'deviceDenied' : 'deviceDetail'}`)}
      leading={
        <IconDisc
          name={isDenied ? 'crosshairs-off' : 'crosshairs-gps'}
          color={isDenied ? 'danger' : 'accent'}
          size={40}
        />
      }
      isSelected={isSelected && status === 'granted'}
      onPress={isDenied ? () => permissions.openSettings() : onChoose}
    />
  );
}
