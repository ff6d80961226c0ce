import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PEST_GUIDES } from '../../../content/pests';
import { useLanguage, usePlant } from '../../../shared/hooks/useAppState';
import {
  type ScreenProps,
  useAppNavigation,
} from '../../../shared/navigation/routes';
import { Grid } from '../../../shared/ui/Grid';
import { Column } from '../../../shared/ui/Layout';
import { FadeIn } from '../../../shared/ui/motion';
import { ScrollScreen } from '../../../shared/ui/Screen';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { Text } from '../../../shared/ui/Text';
import { PestCard } from '../components/pests/PestCard';
import { RemediesToAvoidRow } from '../components/pests/RemediesToAvoidRow';

export function PestFirstAidScreen({
  route,
}: ScreenProps<'PestFirstAid'>): ReactElement {
  const { t } = useTranslation('care');
  const language = useLanguage();
  const navigation = useAppNavigation();
  const plant = usePlant(route.params?.plantId);
  return (
    <ScrollScreen title={t('pests.title')}>
      <Column gap={2}>
        <SectionHeader
          title={
            plant
              ? t('pests.questionForPlant', { nickname: plant.nickname })
              : t('pests.question')
          }
        />
        <Text variant="caption" color="secondaryText">
          {t('pests.lookHint')}
        </Text>
      </Column>
      <Grid>
        {PEST_GUIDES.map((guide, index) => (
          <FadeIn key={guide.id} index={index} style={styles.cell}>
            <PestCard
              guide={guide}
              aspectRatio={1.15}
              onPress={() =>
                navigation.navigate('PestGuide', {
                  guideId: guide.id,
                  plantId: plant?.id,
                })
              }
            >
              <Text variant="label">{guide.symptom[language]}</Text>
              <Text variant="caption" color="secondaryText">
                {guide.cause[language]}
              </Text>
            </PestCard>
          </FadeIn>
        ))}
      </Grid>
      <RemediesToAvoidRow />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1 } });
