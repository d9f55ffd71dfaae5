import { useCallback, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Section } from '@/core/components/section';
import { SheetScrollView } from '@/core/components/sheet-scroll-view';
import { t } from '@/core/i18n/translate';
import { siteSearch } from '@/core/theme/tokens';
import { useSettings } from '@/features/app-settings/presentation/settings-store';
import { PanelSheet } from '@/features/panels/presentation/panel-sheet';
import { FormContext } from '@/features/parameters/presentation/form/form-context';
import { NumberRow } from '@/features/parameters/presentation/form/number-row';
import { summarizeRadio } from '@/features/parameters/presentation/radio-summary';
import { STATION_PARAMETERS } from '@/features/project/domain/parameters';

import { AREA_RADII_M } from '../domain/radius-options';
import { RadiusControl } from './radius-control';
import { useSiteSearch } from './site-search-store';
import { useAreaFraming } from './use-area-framing';
import { useSearchPlan } from './use-search-plan';

/** The mast and the search area. Changes apply at once, and a tap on the map moves the area. */
export function SearchOptionsSheet({
  onClose,
}: {
  readonly onClose: () => void;
}) {
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const settings = useSettings((state) => state.settings);
  const { query, updateQuery } = useSiteSearch((state) => state);
  const { setup, propagation, area } = useSearchPlan();
  const [initialMastHeightM] = useState(query.mastHeightM);
  const [hasInvalidInput, setHasInvalidInput] = useState(false);
  useAreaFraming(area);

  const registerInvalidInput = useCallback(() => {
    setHasInvalidInput(true);
    return () => setHasInvalidInput(false);
  }, []);

  function closeOptions() {
    // The valid beginning of an invalid text is not a height that the user chose.
    if (hasInvalidInput) updateQuery({ mastHeightM: initialMastHeightM });
    Keyboard.dismiss();
    onClose();
  }

  function describeArea() {
    if (!area) return t('findAreaMissing');
    return t(query.areaLimit ? 'findAreaLimited' : 'findAreaAutomatic');
  }

  return (
    <PanelSheet
      title={t('findOptionsTitle')}
      subtitle={summarizeRadio(setup.station, propagation, settings).join(
        ' · '
      )}
      headerActions={
        <Button
          label={t('addSitesDone')}
          isDisabled={hasInvalidInput}
          onPress={closeOptions}
        />
      }
      preferredHeight={siteSearch.optionsHeight * fontScale + insets.bottom}
      onClose={closeOptions}
    >
      <SheetScrollView>
        <FormContext
          value={{
            registerInvalidInput,
            hasInvalidInput,
            resetCount: 0,
            resetTypedTexts: () => {},
          }}
        >
          <Section>
            <NumberRow
              section={t('findOptionsTitle')}
              label={t('findMastHeight')}
              parameter={STATION_PARAMETERS.heightM}
              value={setup.station.heightM}
              onChange={(mastHeightM) => updateQuery({ mastHeightM })}
            />
          </Section>
        </FormContext>
        {area && (
          <RadiusControl
            label={t('findAreaRadius')}
            optionsM={[null, ...AREA_RADII_M[settings.lengthSystem]]}
            radiusM={query.areaLimit?.radiusM ?? null}
            onChange={(radiusM) =>
              updateQuery({
                areaLimit: radiusM === null ? null : { ...area, radiusM },
              })
            }
          />
        )}
        <AppText variant="label" color="textSecondary" aria-live="polite">
          {describeArea()}
        </AppText>
      </SheetScrollView>
    </PanelSheet>
  );
}
