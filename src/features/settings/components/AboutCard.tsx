import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import logo from '../../../../assets/images/logo.webp';
import { version } from '../../../../package.json';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { RADII } from '../../../shared/theme';
import { Column, Row } from '../../../shared/ui/Layout';
import { ListRow } from '../../../shared/ui/ListRow';
import { RowIcon } from '../../../shared/ui/RowIcon';
import { SettingsCard } from '../../../shared/ui/SettingsCard';
import { Text } from '../../../shared/ui/Text';

export function AboutCard(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useAppNavigation();
  return (
    <SettingsCard title={t('about.title')}>
      <Row>
        <Image aria-hidden source={logo} style={styles.logo} />
        <Column gap={0} isFlexible>
          <Text variant="title">{t('common:appName')}</Text>
          <Text variant="caption" color="secondaryText">
            {t('about.version', { version })}
          </Text>
        </Column>
      </Row>
      <ListRow
        title={t('privacy.title')}
        detail={t('about.privacyDetail')}
        leading={<RowIcon name="shield-check-outline" />}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        title={t('licences.title')}
        detail={t('about.licencesDetail')}
        leading={<RowIcon name="script-text-outline" />}
        onPress={() => navigation.navigate('Licences')}
      />
    </SettingsCard>
  );
}

const styles = StyleSheet.create({
  logo: { width: 64, height: 64, borderRadius: RADII.control },
});
