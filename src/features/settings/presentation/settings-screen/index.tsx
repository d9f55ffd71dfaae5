import { router } from 'expo-router';

import { AppText } from '@/core/components/app-text';
import { Icon } from '@/core/components/icon';
import { Page } from '@/core/components/page';
import { Row } from '@/core/components/row';
import { Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { useServices } from '@/core/services/services-context';

import { ColorSection } from './_color-section';
import { ServerSection } from './_server-section';
import { UnitSection } from './_unit-section';

export function SettingsScreen() {
  const { appVersion } = useServices();
  return (
    <Page title={t('settingsTitle')}>
      <ServerSection />
      <ColorSection />
      <UnitSection />
      <Section title={t('about')} footer={t('estimatesNote')}>
        <Row label={t('infoLink')} onPress={() => router.navigate('/info')}>
          <Icon name="chevronRight" color="textSecondary" />
        </Row>
        <Row label={t('version')}>
          <AppText color="textSecondary">{appVersion}</AppText>
        </Row>
      </Section>
    </Page>
  );
}
