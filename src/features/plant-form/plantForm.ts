import type { Control } from 'react-hook-form';
import * as z from 'zod/mini';
import { type PhotoSelection, toPhotoSelection } from '../../data/photoStorage';
import type { PlantInput } from '../../data/plantEditing';
import type { CalendarDate } from '../../domain/calendarDate';
import type { FieldSchemas } from '../../domain/fieldSchemas';
import { NUMBER_LIMITS, TEXT_LIMITS } from '../../domain/limits';
import { DEFAULT_POT_DIAMETER_CM, type Plant } from '../../domain/plant';
import { PLANT_SPECIES_IDS, type PlantSpeciesId } from '../../domain/species';

export interface PlantFormOutput extends PlantInput {
  lastWateredOn: CalendarDate | null;
}

/** Every value but the species and the photo is text as typed. */
export type PlantFormInput = Pick<PlantFormOutput, 'speciesId' | 'photo'> &
  Record<Exclude<keyof PlantFormOutput, 'speciesId' | 'photo'>, string>;

export interface PlantFieldsProps {
  control: Control<PlantFormInput, unknown, PlantFormOutput>;
}

export function createPlantSchema(
  fields: FieldSchemas,
): z.ZodMiniType<PlantFormOutput, PlantFormInput> {
  return z.object({
    nickname: fields.requiredText(TEXT_LIMITS.nickname),
    speciesId: z.enum(PLANT_SPECIES_IDS),
    speciesName: fields.text(TEXT_LIMITS.speciesName),
    location: fields.text(TEXT_LIMITS.location),
    photo: z.custom<PhotoSelection | null>(),
    potDiameterCm: fields.integer(NUMBER_LIMITS.potDiameterCm),
    acquiredOn: fields.pastDate(),
    lastWateredOn: fields.optionalPastDate(),
    waterIntervalDays: fields.optionalInteger(NUMBER_LIMITS.intervalDays),
    fertiliseIntervalDays: fields.optionalInteger(NUMBER_LIMITS.intervalDays),
    notes: fields.text(TEXT_LIMITS.plantNotes),
  });
}

export function getPlantFormValues(
  plant: Plant | null,
  today: CalendarDate,
  speciesId: PlantSpeciesId = 'other',
): PlantFormInput {
  return {
    nickname: plant?.nickname ?? '',
    speciesId: plant?.speciesId ?? speciesId,
    speciesName: plant?.speciesName ?? '',
    location: plant?.location ?? '',
    photo: toPhotoSelection(plant?.photoUri ?? null),
    potDiameterCm: String(plant?.potDiameterCm ?? DEFAULT_POT_DIAMETER_CM),
    acquiredOn: plant?.acquiredOn ?? today,
    lastWateredOn: '',
    waterIntervalDays: String(plant?.waterIntervalDays ?? ''),
    fertiliseIntervalDays: String(plant?.fertiliseIntervalDays ?? ''),
    notes: plant?.notes ?? '',
  };
}
