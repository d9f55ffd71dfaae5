import { Linking } from 'react-native';

import { Callout } from '@/core/components/callout';
import { Icon } from '@/core/components/icon';
import { Page } from '@/core/components/page';
import { Row } from '@/core/components/row';
import { Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { showToast } from '@/core/toasts/toast-host';

const CREDITS = [
  { labelKey: 'creditMapbox', url: 'https://www.mapbox.com/about/maps' },
  {
    labelKey: 'creditOpenStreetMap',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { labelKey: 'creditGeoNames', url: 'https://www.geonames.org' },
  { labelKey: 'creditInter', url: 'https://rsms.me/inter' },
  { labelKey: 'creditLucide', url: 'https://lucide.dev' },
] as const;

function openUrl(url: string) {
  Linking.openURL(url).catch(() =>
    showToast({
      tone: 'error',
      message: { key: 'linkOpenFailed', values: { url } },
    })
  );
}

export function InfoScreen() {
  return (
    <Page title={t('infoTitle')}>
      <Section title={t('privacy')}>
        <Callout
          icon="shield"
          title={t('privacyNoTrackingTitle')}
          text={t('privacyNoTrackingText')}
        />
        <Callout
          icon="bookmark"
          title={t('privacyStorageTitle')}
          text={t('privacyStorageText')}
        />
        <Callout
          icon="tower"
          title={t('privacyServerTitle')}
          text={t('privacyServerText')}
        />
        <Callout
          icon="flatMap"
          title={t('privacyMapTitle')}
          text={t('privacyMapText')}
        />
      </Section>
      <Section
        title={t('credits')}
        footer={`${t('creditsFooter')} ${t('estimatesNote')}`}
      >
        {CREDITS.map(({ labelKey, url }) => (
          <Row key={url} label={t(labelKey)} onPress={() => openUrl(url)}>
            <Icon name="chevronRight" color="textSecondary" />
          </Row>
        ))}
      </Section>
    </Page>
  );
}
