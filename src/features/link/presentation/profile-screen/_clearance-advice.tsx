import { AppText } from '@/core/components/app-text';
import { Callout } from '@/core/components/callout';
import { Row } from '@/core/components/row';
import { Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { formatDistance, formatHeight } from '@/core/units/length';
import { formatQuantity } from '@/core/units/quantity';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';

import type { LinkResult } from '../../domain/link-result';
import { isFresnelZoneBlocked } from '../../domain/path-analysis';
import { ValueRow } from '../components/value-row';
import { describeMargin, listClearanceValues } from '../link-texts';
import { VERDICT_STYLES } from '../verdict-style';

export function ClearanceAdvice({ result }: { readonly result: LinkResult }) {
  const system = useLengthSystem();
  const { analysis } = result;
  return (
    <Section
      footer={t('adviceFresnelNote', {
        distance: formatDistance(analysis.foregroundM, system),
      })}
    >
      <ClearanceCallout result={result} />
      {listClearanceValues(analysis, system).map((value) => (
        <ValueRow key={value.label} {...value} />
      ))}
      <Row label={t('linkMargin')}>
        <AppText
          variant="bodyStrong"
          color={VERDICT_STYLES[result.verdict].text}
        >
          {formatQuantity(describeMargin(result))}
        </AppText>
      </Row>
    </Section>
  );
}

function ClearanceCallout({
  result: { analysis, pathClass },
}: {
  readonly result: LinkResult;
}) {
  const system = useLengthSystem();
  const { worstObstruction, leastFresnelClearance } = analysis;

  if (worstObstruction) {
    const distance = formatDistance(worstObstruction.distanceM, system);
    return (
      <Callout
        icon={pathClass === 'horizon' ? 'globe' : 'mountain'}
        color="failsText"
        background="failsTint"
        title={t(
          pathClass === 'horizon' ? 'adviceBulgeTitle' : 'adviceRidgeTitle',
          { distance }
        )}
        text={t('adviceBlockedText', {
          height: formatHeight(-worstObstruction.clearanceM, system),
        })}
      />
    );
  }
  if (leastFresnelClearance && isFresnelZoneBlocked(analysis)) {
    const distance = formatDistance(
      leastFresnelClearance.point.distanceM,
      system
    );
    return (
      <Callout
        icon="warning"
        color="marginalText"
        background="marginalTint"
        title={t('adviceFresnelTitle')}
        text={t('adviceFresnelText', { distance })}
      />
    );
  }
  return (
    <Callout
      icon="checkCircle"
      color="closesText"
      background="closesTint"
      title={t('adviceClearTitle')}
      text={t('adviceClearText')}
    />
  );
}
