import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { Sheet, type SheetHandle } from '@/core/components/sheet';
import { useBackButton } from '@/core/components/use-back-button';
import { useServices } from '@/core/services/services-context';
import { isSamePosition } from '@/features/preferences/domain/plan';
import { usePreferencesApi } from '@/features/preferences/presentation/preferences-store';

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
  /** Called after Apply has changed the transmitter's position. */
  readonly onTransmitterMove: () => void;
  readonly onClose: () => void;
}

export function ParametersSheet({
  onTransmitterMove,
  onClose,
}: ParametersSheetProps) {
  const sheetRef = useRef<SheetHandle>(null);
  const preferences = usePreferencesApi();
  const { decimalSeparator } = useServices();
  const [initialDraft] = useState(() => {
    const state = preferences.getState();
    return createDraft(state, state.settings.lengthSystem, decimalSeparator);
  });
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
    const { transmitterPosition, updatePreferences } = preferences.getState();
    updatePreferences(values);
    if (!isSamePosition(transmitterPosition, values.transmitterPosition))
      onTransmitterMove();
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
