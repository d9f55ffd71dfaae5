import { useState } from 'react';

import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { NameDialog } from '@/core/components/name-dialog';
import { PickerRow } from '@/core/components/picker-row';
import { t } from '@/core/i18n/translate';
import { validateName } from '@/features/project/domain/names';
import { isSameRadio } from '@/features/project/domain/radio';
import { addRadio, removeRadio } from '@/features/project/domain/radio-actions';
import { useProject } from '@/features/project/presentation/project-store';

import { useForm } from '../form/form-context';
import { type RadioOption, useRadioOptions } from '../use-radio-options';
import type { StationRowProps } from './_station-rows';

interface RadioRowProps extends StationRowProps {
  /** Leaves out the radios that only receive. */
  readonly isPowerRequired: boolean;
}

/** Picks one end's equipment from the presets and the user's own radios, and saves it under a name. */
export function RadioRow({
  section,
  station,
  updateStation,
  isPowerRequired,
}: RadioRowProps) {
  const { resetTypedTexts, hasInvalidInput } = useForm();
  const editWorkspace = useProject((state) => state.editWorkspace);
  const [isNaming, setIsNaming] = useState(false);
  const allOptions = useRadioOptions();
  const options = allOptions.filter(
    ({ radio }) => !isPowerRequired || radio.powerDbm !== null
  );
  const selectedOption = options.find(({ radio }) =>
    isSameRadio(radio, station)
  );

  function selectOption({ radio }: RadioOption) {
    updateStation(radio);
    resetTypedTexts();
  }

  function renderDeleteButton({ name, isSaved }: RadioOption) {
    const deleteRadio = () =>
      editWorkspace(removeRadio(name), {
        message: { key: 'radioDeleted', values: { name } },
      });
    return (
      isSaved && (
        <IconButton
          icon="delete"
          color="textSecondary"
          label={t('deleteRadio', { name })}
          onPress={deleteRadio}
        />
      )
    );
  }

  return (
    <>
      <PickerRow
        label={t('radio')}
        accessibilityLabel={t('fieldLabel', { section, field: t('radio') })}
        options={options}
        value={selectedOption}
        placeholder={t('presetCustom')}
        getOptionLabel={({ name }) => name}
        getOptionDetail={({ detail }) => detail}
        renderOptionAction={renderDeleteButton}
        header={
          !selectedOption?.isSaved && (
            <Button
              icon="bookmarkAdd"
              label={t('saveRadio')}
              isDisabled={hasInvalidInput}
              onPress={() => setIsNaming(true)}
            />
          )
        }
        onChange={selectOption}
      />
      {isNaming && (
        <NameDialog
          title={t('saveRadio')}
          description={t('saveRadioText')}
          fieldLabel={t('radioName')}
          validateName={(text) =>
            validateName(
              text,
              allOptions.map(({ name }) => name),
              'radioNameTaken'
            )
          }
          onSubmit={(name) => editWorkspace(addRadio(name, station))}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
