import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/row';
import { Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { formatQuantity } from '@/core/units/quantity';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';

import type { LinkResult } from '../../domain/link-result';
import { ValueRow } from '../components/value-row';
import { describeMargin, listClearanceValues } from '../link-texts';
import { VERDICT_STYLES } from '../verdict-style';
import { ClearanceCallout } from './_clearance-callout';

export function ClearanceAdvice({ result }: { readonly result: LinkResult }) {
  const system = useLengthSystem();
  const { analysis } = result;
  return (
    <Section footer={t('adviceFresnelNote')}>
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
