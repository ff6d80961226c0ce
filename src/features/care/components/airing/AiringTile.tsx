import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type AiringWindow, getEndTime } from '../../../../domain/airing';
import { joinDetails } from '../../../../i18n/formatters';
import { useIsLargeText } from '../../../../shared/hooks/useLayout';
import { IconDisc } from '../../../../shared/ui/Icon';
import { TaskTile } from '../../../../shared/ui/TaskTile';
import { ToggleIndicator } from '../../../../shared/ui/ToggleRow';
import { Touchable } from '../../../../shared/ui/Touchable';
import { useAiringActions } from '../../hooks/useAiringActions';

interface Props {
  airingWindow: AiringWindow;
  onEdit: () => void;
}

export function AiringTile({ airingWindow, onEdit }: Props): ReactElement {
  const { t } = useTranslation('care');
  const { saveWindow } = useAiringActions();
  const isLargeText = useIsLargeText();
  const { id, startTime, minutes, remind } = airingWindow;
  return (
    <TaskTile
      color="accent"
      title={`${startTime}–${getEndTime(airingWindow)}`}
      detail={joinDetails(
        t('airing.minutes', { minutes }),
        t(remind ? 'airing.reminderOn' : 'airing.reminderOff'),
      )}
      accessibilityHint={t('airing.edit')}
      leading={
        !isLargeText && (
          <IconDisc
            name={remind ? 'bell-ring-outline' : 'bell-off-outline'}
            color={remind ? 'accent' : 'secondaryText'}
            size={46}
          />
        )
      }
      trailing={null}
      onPress={onEdit}
      accessory={
        <Touchable
          role="switch"
          aria-checked={remind}
          aria-label={t('airing.remindAt', { time: startTime })}
          onPress={() =>
            saveWindow(id, { startTime, minutes, remind: !remind })
          }
          style={styles.toggle}
        >
          <ToggleIndicator isOn={remind} />
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  toggle: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: 8,
    paddingRight: 14,
  },
});
