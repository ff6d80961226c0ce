import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DiaryEntry, Plant } from '../../../domain/plant';
import { joinDetails } from '../../../i18n/formatters';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { Text } from '../../../shared/ui/Text';
import { type HeightEntry, useGrowthEntries } from '../hooks/useGrowthEntries';
import { HeightChart } from './HeightChart';
import { PHOTO_ROW_STYLE, PhotoTile } from './PhotoTile';

function HeightSummary({
  entries,
}: {
  entries: readonly HeightEntry[];
}): ReactElement | null {
  const { t } = useTranslation('plant');
  const first = entries[0];
  const latest = entries.at(-1);
  if (!first || !latest) {
    return null;
  }
  const changeCm = Math.round((latest.heightCm - first.heightCm) * 10) / 10;
  const sign = changeCm > 0 ? '+' : '−';
  return (
    <Text variant="label" color="accent">
      {joinDetails(
        t('growth.height', { heightCm: latest.heightCm }),
        changeCm !== 0 &&
          sign + t('growth.height', { heightCm: Math.abs(changeCm) }),
      )}
    </Text>
  );
}

function PhotoComparison({
  plant,
  entries,
}: {
  plant: Plant;
  entries: readonly DiaryEntry[];
}): ReactElement {
  const { t } = useTranslation('plant');
  const navigation = useAppNavigation();
  return (
    <>
      <View style={PHOTO_ROW_STYLE}>
        <PhotoTile
          plant={plant}
          entry={entries[0]!}
          label={t('photos.first')}
        />
        <PhotoTile
          plant={plant}
          entry={entries.at(-1)!}
          label={t('photos.latest')}
        />
      </View>
      <Button
        variant="secondary"
        icon="image-multiple-outline"
        label={t('photos.all', { photoCount: entries.length })}
        onPress={() =>
          navigation.navigate('PhotoHistory', { plantId: plant.id })
        }
      />
    </>
  );
}

/** Appears with the first height or the second photo in the diary. */
export function GrowthCard({ plant }: { plant: Plant }): ReactElement | null {
  const { t } = useTranslation('plant');
  const { heightEntries, photoEntries } = useGrowthEntries(plant.id);
  if (heightEntries.length === 0 && photoEntries.length < 2) {
    return null;
  }
  return (
    <Card>
      <SectionHeader title={t('growth.title')}>
        <HeightSummary entries={heightEntries} />
      </SectionHeader>
      {heightEntries.length === 1 && (
        <Text variant="caption" color="secondaryText">
          {t('growth.oneHeight')}
        </Text>
      )}
      {heightEntries.length > 1 && <HeightChart entries={heightEntries} />}
      {photoEntries.length > 1 && (
        <PhotoComparison plant={plant} entries={photoEntries} />
      )}
    </Card>
  );
}
