import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import type { PhotoSelection } from '../../../data/photoStorage';
import type { PlantSpeciesId } from '../../../domain/species';
import type { PhotoSource } from '../../../services/photos';
import { Field } from '../../../shared/forms/Field';
import { usePermissionStatus } from '../../../shared/hooks/usePermission';
import { createStyles, RADII } from '../../../shared/theme';
import { Button } from '../../../shared/ui/Button';
import { IconButton } from '../../../shared/ui/IconButton';
import { Row } from '../../../shared/ui/Layout';
import { PlantImage } from '../../../shared/ui/PlantImage';
import { Text } from '../../../shared/ui/Text';
import type { DraftTarget } from '../formDraft';
import { usePhotoPicker } from '../hooks/usePhotoPicker';

const SOURCES = ['camera', 'photoLibrary'] as const;
const SOURCE_ICONS = {
  camera: 'camera-outline',
  photoLibrary: 'image-outline',
} as const;

interface PreviewProps {
  photo: PhotoSelection;
  speciesId: PlantSpeciesId;
  onRemove: () => void;
}

function PhotoPreview({
  photo,
  speciesId,
  onRemove,
}: PreviewProps): ReactElement {
  const { t } = useTranslation('plant');
  const styles = useStyles();
  return (
    <View style={styles.preview}>
      {photo.kind === 'picked' ? (
        <Image aria-hidden source={{ uri: photo.uri }} style={styles.image} />
      ) : (
        <PlantImage plant={{ speciesId, photoUri: photo.fileName }} />
      )}
      <View style={styles.remove}>
        <IconButton
          icon="trash-can-outline"
          color="onFill"
          fill="scrim"
          accessibilityLabel={t('photo.remove')}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

interface Props {
  speciesId: PlantSpeciesId;
  draftTarget: DraftTarget;
}

/** Edits the enclosing form's `photo` value. A denied source is replaced by a message. */
export function PhotoField({ speciesId, draftTarget }: Props): ReactElement {
  const { t } = useTranslation('plant');
  const styles = useStyles();
  const { field } = useController<{ photo: PhotoSelection | null }, 'photo'>({
    name: 'photo',
  });
  const { pickPhoto, failedSource } = usePhotoPicker(draftTarget);
  const isDenied: Record<PhotoSource, boolean> = {
    camera: usePermissionStatus('camera') === 'denied',
    photoLibrary: usePermissionStatus('photoLibrary') === 'denied',
  };
  const allowedSources = SOURCES.filter(source => !isDenied[source]);
  const deniedSource =
    allowedSources.length === 0 ? 'both' : SOURCES.find(each => isDenied[each]);
  const deniedMessage = deniedSource && t(`photo.denied.${deniedSource}`);

  async function choosePhoto(source: PhotoSource): Promise<void> {
    const uri = await pickPhoto(source);
    if (uri !== null) {
      field.onChange({ kind: 'picked', uri });
    }
  }

  if (deniedSource === 'both' && field.value === null) {
    return (
      <Text variant="caption" color="secondaryText">
        {deniedMessage}
      </Text>
    );
  }
  return (
    <Field
      label={t('photo.label')}
      hint={deniedMessage}
      error={failedSource ? t(`photo.failed.${failedSource}`) : undefined}
    >
      {field.value && (
        <PhotoPreview
          photo={field.value}
          speciesId={speciesId}
          onRemove={() => field.onChange(null)}
        />
      )}
      <Row isWrapping gap={8}>
        {allowedSources.map(source => (
          <Button
            key={source}
            variant="secondary"
            icon={SOURCE_ICONS[source]}
            label={t(`photo.sources.${source}`)}
            onPress={() => choosePhoto(source)}
            style={styles.button}
          />
        ))}
      </Row>
    </Field>
  );
}

const useStyles = createStyles(() => ({
  preview: {
    aspectRatio: 16 / 10,
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
  image: { width: '100%', height: '100%' },
  remove: { position: 'absolute', top: 4, right: 4 },
  button: { flexGrow: 1 },
}));
