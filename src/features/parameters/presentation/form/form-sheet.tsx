import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useCallback, useMemo, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { Sheet, type SheetHandle } from '@/core/components/sheet';
import {
  SheetScrollView,
  type SheetScrollViewHandle,
} from '@/core/components/sheet-scroll-view';
import { useBackButton } from '@/core/components/use-back-button';

import { DiscardDialog } from './_discard-dialog';
import { SheetHeader } from './_sheet-header';
import { FormContext } from './form-context';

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

interface FormSheetProps {
  readonly title: string;
  readonly testID: string;
  /** For a form of a few rows, which leaves its subject in view. The default is the whole window. */
  readonly height?: number;
  /** Stays in view above the scrolling fields. */
  readonly pinnedContent?: ReactNode;
  /** Whether the valid values differ from those that the form opened with. */
  readonly isChanged: boolean;
  /** Called only while every field is valid. The sheet then closes. */
  readonly onApply: () => void;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** A form with Cancel and Apply. Apply goes to an invalid field, and Cancel asks before it discards. */
export function FormSheet({
  title,
  testID,
  height,
  pinnedContent,
  isChanged,
  onApply,
  onClose,
  children,
}: FormSheetProps) {
  const sheetRef = useRef<SheetHandle>(null);
  const scrollViewRef = useRef<SheetScrollViewHandle>(null);
  const [invalidInputs, setInvalidInputs] = useState<readonly TextInput[]>([]);
  const [resetCount, setResetCount] = useState(0);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const snapPoints = useMemo(() => [height ?? '100%'], [height]);
  const [invalidInput] = invalidInputs;
  const hasInvalidInput = invalidInput !== undefined;
  const hasEdits = isChanged || hasInvalidInput;

  const registerInvalidInput = useCallback((input: TextInput) => {
    setInvalidInputs((inputs) => [...inputs, input]);
    return () =>
      setInvalidInputs((inputs) => inputs.filter((other) => other !== input));
  }, []);
  const resetTypedTexts = () => setResetCount(resetCount + 1);

  function closeSheet() {
    setIsConfirmingDiscard(false);
    Keyboard.dismiss();
    // Unlike `close`, this is not interrupted when the keyboard hides.
    sheetRef.current?.forceClose();
  }

  function cancelEditing() {
    if (hasEdits) setIsConfirmingDiscard(true);
    else closeSheet();
  }

  function applyValues() {
    if (invalidInput) {
      scrollViewRef.current?.scrollToField(invalidInput);
      return invalidInput.focus();
    }
    onApply();
    closeSheet();
  }

  useBackButton(cancelEditing);

  return (
    <Sheet
      ref={sheetRef}
      snapPoints={snapPoints}
      backdropComponent={renderBackdrop}
      enablePanDownToClose={!hasEdits}
      onClose={onClose}
    >
      <SheetHeader
        title={title}
        hasInvalidInput={hasInvalidInput}
        onCancel={cancelEditing}
        onApply={applyValues}
      />
      {pinnedContent}
      <FormContext
        value={{
          registerInvalidInput,
          hasInvalidInput,
          resetCount,
          resetTypedTexts,
        }}
      >
        <SheetScrollView ref={scrollViewRef} testID={testID}>
          {children}
        </SheetScrollView>
      </FormContext>
      {isConfirmingDiscard && (
        <DiscardDialog
          onDiscard={closeSheet}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Sheet>
  );
}
