import type { NavigationContainerRef } from '@react-navigation/native';
import type { Services } from '../../services';
import type { RootStackParams } from '../../shared/navigation/routes';
import { storedFormDraft } from './formDraft';

/** Reopens the form that was open when the process ended behind a photo picker. */
export async function recoverFormDraft(
  services: Services,
  navigation: NavigationContainerRef<RootStackParams>,
): Promise<void> {
  const storedDraft = await storedFormDraft.load(services);
  if (storedDraft === null) {
    return;
  }
  const { target, texts: draft } = storedDraft;
  if (target.name === 'PlantForm') {
    navigation.navigate('PlantForm', { ...target.params, draft });
  } else {
    navigation.navigate('DiaryEntry', { ...target.params, draft });
  }
  await storedFormDraft.remove(services);
}
