import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/core/i18n/translate';
import { usePanels } from '@/features/panels/presentation/panel-store';
import { isSamePosition } from '@/features/project/domain/plan';
import { findSite } from '@/features/project/domain/project';
import {
  combineActions,
  moveSite,
  placeTransmitter,
} from '@/features/project/domain/project-actions';
import {
  getSiteParameters,
  setSiteParameters,
} from '@/features/project/domain/site-parameters';
import { useProject } from '@/features/project/presentation/project-store';

import { AntennaSheet } from '../antenna-sheet';
import { FormSheet } from '../form/form-sheet';
import { MobileSection } from './_mobile-section';
import { PresetSection } from './_preset-section';
import { PropagationSection } from './_propagation-section';
import { SiteSection } from './_site-section';
import { type FormValues, useFormValues } from './_use-form-values';

interface ParametersSheetProps {
  /** Edits only this site, or only the mobile station that it uses. The default is the transmitter with its receiver. */
  readonly end?: { readonly siteId: string; readonly isMobile: boolean };
  readonly onClose: () => void;
}

export function ParametersSheet({ end, onClose }: ParametersSheetProps) {
  const { project, editProject } = useProject((state) => state);
  const showSubject = usePanels((state) => state.showSubject);
  const site = findSite(project, end?.siteId ?? project.activeSiteId);
  const [initialValues] = useState<FormValues>(() => ({
    ...getSiteParameters(project, site ?? project.pendingSetup),
    lat: site?.position.lat ?? null,
    lon: site?.position.lon ?? null,
  }));
  const form = useFormValues(initialValues);
  const { values } = form;
  const { lat, lon } = values;
  const position = lat === null || lon === null ? null : { lat, lon };
  const [antennaEnd, setAntennaEnd] = useState<'station' | 'mobile' | null>(
    null
  );

  function applyValues() {
    const setParameters = setSiteParameters(site?.id ?? null, values);
    if (!position || isSamePosition(position, site?.position))
      return editProject(setParameters);

    editProject(
      combineActions(
        setParameters,
        site ? moveSite(site.id, position) : placeTransmitter(position)
      )
    );
    showSubject(end ? { type: 'place', position } : { type: 'range' });
  }

  function getAntennaTitle() {
    const name = antennaEnd === 'mobile' ? t('receiver') : site?.name;
    return name ? t('antennaTitle', { name }) : t('antenna');
  }

  function getTitle() {
    if (!end) return t('parametersTitle');
    return end.isMobile ? t('receiver') : (site?.name ?? t('transmitter'));
  }

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={antennaEnd !== null}
        style={styles.layer}
      >
        <FormSheet
          title={getTitle()}
          testID="parameters-form"
          isChanged={JSON.stringify(values) !== JSON.stringify(initialValues)}
          onApply={applyValues}
          onClose={onClose}
        >
          {!end && <PresetSection {...form} />}
          {!end?.isMobile && (
            <SiteSection
              {...form}
              site={site}
              isTitled={!end}
              onEditAntenna={() => setAntennaEnd('station')}
            />
          )}
          {(!end || end.isMobile) && (
            <MobileSection
              {...form}
              isTitled={!end}
              onEditAntenna={() => setAntennaEnd('mobile')}
            />
          )}
          {!end?.isMobile && <PropagationSection {...form} />}
        </FormSheet>
      </View>
      {antennaEnd && (
        <AntennaSheet
          title={getAntennaTitle()}
          station={values[antennaEnd]}
          freqMHz={values.propagation.freqMHz}
          site={antennaEnd === 'mobile' ? null : { id: site?.id, position }}
          onApply={
            antennaEnd === 'mobile' ? form.updateMobile : form.updateStation
          }
          onClose={() => setAntennaEnd(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});
