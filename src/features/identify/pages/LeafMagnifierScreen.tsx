import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { LEAVES } from '../../../content/leaves';
import { SPECIES_BY_ID } from '../../../content/species';
import { useLanguage } from '../../../shared/hooks/useAppState';
import { useBottomInset } from '../../../shared/hooks/useLayout';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { GAP, GUTTER, RADII } from '../../../shared/theme';
import { Screen } from '../../../shared/ui/Screen';
import { LeafViewport } from '../components/LeafViewport';
import { TipCard } from '../components/TipCard';
import { TipList } from '../components/TipList';
import { ZoomControls } from '../components/ZoomControls';
import { useMagnifier } from '../hooks/useMagnifier';

export function LeafMagnifierScreen({
  route,
}: ScreenProps<'LeafMagnifier'>): ReactElement {
  const { t } = useTranslation('identify');
  const language = useLanguage();
  const paddingBottom = Math.max(useBottomInset(), GAP);
  const species = SPECIES_BY_ID[route.params.speciesId];
  const magnifier = useMagnifier(LEAVES[species.id]);
  const { zoom, zoomIn, zoomOut, openTipIndex, openTip, closeTip } = magnifier;

  const tipsRef = useRef<ScrollView>(null);
  useEffect(() => {
    tipsRef.current?.scrollTo({ y: 0, animated: false });
  }, [openTipIndex]);

  return (
    <Screen title={t('magnifier.title', { name: species.name[language] })}>
      <View style={styles.content}>
        <LeafViewport species={species} magnifier={magnifier} />
        <ZoomControls zoom={zoom} onZoomIn={zoomIn} onZoomOut={zoomOut} />
        <ScrollView
          ref={tipsRef}
          contentContainerStyle={[styles.tips, { paddingBottom }]}
        >
          {openTipIndex === null ? (
            <TipList tips={species.leafTips} onOpen={openTip} />
          ) : (
            <TipCard
              tips={species.leafTips}
              index={openTipIndex}
              onOpen={openTip}
              onClose={closeTip}
            />
          )}
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    gap: 8,
    paddingTop: RADII.bar + GAP,
    paddingHorizontal: GUTTER,
  },
  tips: { flexGrow: 1 },
});
