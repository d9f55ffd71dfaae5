import { type Climate, CLIMATES } from '@ridgelink/protocol';

import { PickerRow } from '@/core/components/picker-row';
import { t } from '@/core/i18n/translate';
import {
  getSiteParameters,
  setSiteParameters,
} from '@/features/project/domain/site-parameters';
import { useProject } from '@/features/project/presentation/project-store';

import { useOpenLink } from '../use-open-link';

/** Gives a climate to the open link's propagation settings, which have none. */
export function ClimateRow() {
  const { project, editProject } = useProject((state) => state);
  const site = useOpenLink()?.transmitter.site;

  function selectClimate(climate: Climate) {
    if (!site) return;
    const parameters = getSiteParameters(project, site);
    const propagation = { ...parameters.propagation, climate };
    editProject(setSiteParameters(site.id, { ...parameters, propagation }));
  }

  return (
    <PickerRow
      label={t('field.climate')}
      options={CLIMATES}
      value={undefined}
      placeholder={t('climatePlaceholder')}
      getOptionLabel={(climate) => t(`climate.${climate}`)}
      getOptionDetail={(climate) => t(`climateHelp.${climate}`)}
      onChange={selectClimate}
    />
  );
}
