import { router } from 'expo-router';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Icon } from '@/core/components/icon';
import { Page } from '@/core/components/page';
import { Row } from '@/core/components/row';
import { Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { useServices } from '@/core/services/services-context';
import { useToastTop } from '@/core/toasts/toast-host';

import { ColorSection } from './_color-section';
import { ServerSection } from './_server-section';
import { UnitSection } from './_unit-section';

const TOAST_TOP_FRACTION = 0.45;

export function SettingsScreen() {
  const { appVersion } = useServices();
  // Low on the page, a toast leaves the server's address and its test result visible.
  useToastTop(useWindowDimensions().height * TOAST_TOP_FRACTION);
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
