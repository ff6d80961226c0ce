import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  GLOSSARY_TERMS_BY_ID,
  type GlossaryTermId,
} from '../../content/glossary';
import { useLanguage } from '../hooks/useAppState';
import { createStyles, GUTTER, RADII } from '../theme';
import { Chip, ChipRow } from './Chip';
import { Column } from './Layout';
import { ModalFrame } from './ModalFrame';
import { Text } from './Text';

interface ModalProps {
  termId: GlossaryTermId;
  onClose: () => void;
}

export function GlossaryTermModal({
  termId,
  onClose,
}: ModalProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const { term, definition, example } = GLOSSARY_TERMS_BY_ID[termId];
  return (
    <ModalFrame title={term[language]} onClose={onClose}>
      <Text variant="reading">{definition[language]}</Text>
      <Column gap={4} style={styles.example}>
        <Text variant="captionBold" color="accent">
          {t('glossary.example')}
        </Text>
        <Text>{example[language]}</Text>
      </Column>
    </ModalFrame>
  );
}

interface LinksProps {
  termIds: readonly GlossaryTermId[];
  /** `raised` on a card, `surface` on the screen's background. */
  fill?: 'raised' | 'surface';
}

/** Chips that open the definitions of the terms that the text above them uses. */
export function GlossaryLinks({ termIds, fill }: LinksProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [openTermId, setOpenTermId] = useState<GlossaryTermId | null>(null);
  return (
    <ChipRow>
      {termIds.map(termId => {
        const term = GLOSSARY_TERMS_BY_ID[termId].term[language];
        return (
          <Chip
            key={termId}
            icon="book-open-variant-outline"
            label={term}
            fill={fill}
            accessibilityLabel={t('glossary.explain', { term })}
            onPress={() => setOpenTermId(termId)}
          />
        );
      })}
      {openTermId && (
        <GlossaryTermModal
          termId={openTermId}
          onClose={() => setOpenTermId(null)}
        />
      )}
    </ChipRow>
  );
}

const useStyles = createStyles(({ colors }) => ({
  example: {
    padding: GUTTER,
    borderRadius: RADII.control,
    backgroundColor: colors.raised,
  },
}));
