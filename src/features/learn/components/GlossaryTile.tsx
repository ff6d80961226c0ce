import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { GlossaryTerm, GlossaryTermId } from '../../../content/glossary';
import { useLanguage } from '../../../shared/hooks/useAppState';
import { createStyles, RADII } from '../../../shared/theme';
import { IconDisc } from '../../../shared/ui/Icon';
import { Column, Row } from '../../../shared/ui/Layout';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';
import { CATEGORY_STYLES } from '../categoryStyles';

interface Props {
  term: GlossaryTerm;
  onOpen: (termId: GlossaryTermId) => void;
}

export const GlossaryTile = memo(function TermTile({ term, onOpen }: Props) {
  const { t } = useTranslation('learn');
  const language = useLanguage();
  const styles = useStyles();
  const { icon, color } = CATEGORY_STYLES[term.category];
  const name = term.term[language];
  const categoryName = t(`glossary.categories.${term.category}`);
  return (
    <Touchable
      aria-label={`${name}, ${categoryName}`}
      onPress={() => onOpen(term.id)}
      style={styles.tile}
    >
      <Row gap={8}>
        <IconDisc name={icon} color={color} size={36} />
        <Text variant="captionBold" color={color} style={styles.category}>
          {categoryName}
        </Text>
      </Row>
      <Column gap={2}>
        <Text variant="subtitle">{name}</Text>
        <Text variant="caption" color="secondaryText" numberOfLines={3}>
          {term.definition[language]}
        </Text>
      </Column>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    gap: 10,
    padding: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  category: { flex: 1 },
}));
