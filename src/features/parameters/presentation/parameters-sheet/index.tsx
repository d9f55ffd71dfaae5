import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { Sheet, type SheetHandle } from '@/core/components/sheet';
import { useBackButton } from '@/core/components/use-back-button';
import { useServices } from '@/core/services/services-context';
import { useSettingsApi } from '@/features/app-settings/presentation/settings-store';
import { usePanels } from '@/features/panels/presentation/panel-store';
import { isSamePosition } from '@/features/project/domain/plan';
import {
  findActiveSite,
  getActiveSetup,
} from '@/features/project/domain/project';
import {
  combineActions,
  getSiteParameters,
  moveSite,
  placeTransmitter,
  setActiveParameters,
} from '@/features/project/domain/project-actions';
import { useProject } from '@/features/project/presentation/project-store';

import {
  buildParameterValues,
  createDraft,
  hasChanges,
} from '../../domain/draft';
import { DiscardDialog } from './_discard-dialog';
import { FormScrollView } from './_form-scroll-view';
import { PresetSection } from './_preset-section';
import { PropagationSection } from './_propagation-section';
import { ReceiverSection } from './_receiver-section';
import { SheetHeader } from './_sheet-header';
import { TransmitterSection } from './_transmitter-section';

const SNAP_POINTS = ['100%'];

function renderBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior="none"
    />
  );
}

interface ParametersSheetProps {
  readonly onClose: () => void;
}

export function ParametersSheet({ onClose }: ParametersSheetProps) {
  const sheetRef = useRef<SheetHandle>(null);
  const settings = useSettingsApi();
  const { project, editProject } = useProject((state) => state);
  const showSubject = usePanels((state) => state.showSubject);
  const site = findActiveSite(project);
  const { decimalSeparator } = useServices().numberFormat;
  const [initialDraft] = useState(() =>
    createDraft(
      {
        transmitterPosition: site?.position ?? null,
        parameters: getSiteParameters(project, getActiveSetup(project)),
      },
      settings.getState().settings,
      decimalSeparator
    )
  );
  const [draft, updateDraft] = useState(initialDraft);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const values = buildParameterValues(draft);
  const isChanged = hasChanges(draft, initialDraft);
  const form = { draft, updateDraft };

  function closeSheet() {
    setIsConfirmingDiscard(false);
    Keyboard.dismiss();
    // Unlike `close`, this is not interrupted when the keyboard hides.
    sheetRef.current?.forceClose();
  }

  function cancelEditing() {
    if (isChanged) setIsConfirmingDiscard(true);
    else closeSheet();
  }

  function applyValues() {
    if (!values) return;
    const { transmitterPosition: position, parameters } = values;
    const setParameters = setActiveParameters(parameters);
    if (position && !isSamePosition(position, site?.position)) {
      const setPosition = site
        ? moveSite(site.id, position)
        : placeTransmitter(position);
      editProject(combineActions(setParameters, setPosition));
      showSubject({ type: 'range' });
    } else {
      editProject(setParameters);
    }
    closeSheet();
  }

  useBackButton(cancelEditing);

  return (
    <Sheet
      ref={sheetRef}
      snapPoints={SNAP_POINTS}
      backdropComponent={renderBackdrop}
      enablePanDownToClose={!isChanged}
      onClose={onClose}
    >
      <SheetHeader
        canApply={values !== null}
        onCancel={cancelEditing}
        onApply={applyValues}
      />
      <FormScrollView>
        <PresetSection {...form} />
        <TransmitterSection {...form} />
        <ReceiverSection {...form} />
        <PropagationSection {...form} />
      </FormScrollView>
      {isConfirmingDiscard && (
        <DiscardDialog
          onDiscard={closeSheet}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Sheet>
  );
}
