import type { GeoPoint } from '@ridgelink/protocol';
import { useState } from 'react';

import { useKeyboardInset } from '@/core/components/keyboard-scroll-view';
import { Section } from '@/core/components/section';
import { SegmentedControl } from '@/core/components/segmented-control';
import { t } from '@/core/i18n/translate';
import {
  ANTENNA_PARAMETERS,
  type StationAntenna,
} from '@/features/project/domain/antenna';
import { createDefaultValues } from '@/features/project/domain/parameter-declaration';
import {
  type Station,
  STATION_PARAMETERS,
} from '@/features/project/domain/parameters';
import { isSamePosition } from '@/features/project/domain/plan';
import { useProject } from '@/features/project/presentation/project-store';

import { FormSheet } from '../form/form-sheet';
import { NumberRow } from '../form/number-row';
import { AimRow } from './_aim-row';
import { PatternFileRow } from './_pattern-file-row';
import { PatternPlots } from './_pattern-plots';
import { PatternRows } from './_pattern-rows';

const KINDS = ['uniform', ...ANTENNA_PARAMETERS.kind.options] as const;
const DEFAULT_ANTENNA = createDefaultValues(ANTENNA_PARAMETERS);

type AntennaValues = Pick<Station, 'antenna' | 'gainDbi'>;

interface AntennaSheetProps {
  readonly title: string;
  readonly station: Station;
  readonly freqMHz: number;
  /** Null for the mobile station, whose antenna always points at the other end. */
  readonly site: {
    readonly id: string | undefined;
    readonly position: GeoPoint | null;
  } | null;
  readonly onApply: (values: AntennaValues) => void;
  readonly onClose: () => void;
}

export function AntennaSheet({
  title,
  station,
  freqMHz,
  site,
  onApply,
  onClose,
}: AntennaSheetProps) {
  const sites = useProject((state) => state.project.sites);
  const [gainDbi, setGainDbi] = useState(station.gainDbi);
  const [isUniform, setIsUniform] = useState(station.antenna === null);
  const [draft, setDraft] = useState(station.antenna ?? DEFAULT_ANTENNA);
  const [isAzimuthChosen, setIsAzimuthChosen] = useState(
    draft.azimuthDeg !== null
  );
  const isTyping = useKeyboardInset() > 0;

  function updateAntenna(changes: Partial<StationAntenna>) {
    if ('azimuthDeg' in changes)
      setIsAzimuthChosen(changes.azimuthDeg !== null);
    setDraft((current) => ({ ...current, ...changes }));
  }

  const kind = isUniform ? 'uniform' : draft.kind;
  const lacksFile = kind === 'table' && draft.file === null;
  // Only the file of a `table` is kept, because it is large.
  const antenna =
    isUniform || lacksFile
      ? null
      : { ...draft, file: kind === 'table' ? draft.file : null };
  const targets = sites.filter(
    ({ id, position }) =>
      id !== site?.id && !isSamePosition(position, site?.position)
  );

  function selectKind(newKind: (typeof KINDS)[number]) {
    setIsUniform(newKind === 'uniform');
    if (newKind === 'uniform') return;
    // A site's sector covers a fixed area, so it starts with an azimuth, which no other kind inherits.
    const defaultAzimuthDeg = site !== null && newKind === 'sector' ? 0 : null;
    setDraft({
      ...draft,
      kind: newKind,
      azimuthDeg: isAzimuthChosen ? draft.azimuthDeg : defaultAzimuthDeg,
    });
  }

  const plots = (
    <PatternPlots
      antenna={antenna}
      gainDbi={gainDbi}
      freqMHz={freqMHz}
      isCompact={isTyping}
    />
  );
  return (
    <FormSheet
      title={title}
      testID="antenna-form"
      isChanged={
        JSON.stringify([antenna, gainDbi]) !==
        JSON.stringify([station.antenna, station.gainDbi])
      }
      // The focused field scrolls to the top, which would hide the plots that it changes.
      pinnedContent={isTyping && plots}
      onApply={() => onApply({ antenna, gainDbi })}
      onClose={onClose}
    >
      <SegmentedControl
        isStretched
        label={t('antenna')}
        options={KINDS}
        value={kind}
        getOptionLabel={(option) => t(`antennaKind.${option}`)}
        onChange={selectKind}
      />
      {!isTyping && <Section>{plots}</Section>}
      <Section
        footer={
          antenna ? undefined : t(lacksFile ? 'patternFileNote' : 'uniformNote')
        }
      >
        {kind === 'table' && (
          <PatternFileRow
            file={draft.file}
            onLoad={(file, fileGainDbi) => {
              updateAntenna({ file });
              if (fileGainDbi !== null) setGainDbi(fileGainDbi);
            }}
          />
        )}
        <NumberRow
          section={t('antenna')}
          label={t('peakGain')}
          parameter={STATION_PARAMETERS.gainDbi}
          value={gainDbi}
          onChange={setGainDbi}
        />
        {antenna && kind !== 'omni' && site?.position && targets.length > 0 && (
          <AimRow
            position={site.position}
            station={station}
            antenna={antenna}
            targets={targets}
            updateAntenna={updateAntenna}
          />
        )}
      </Section>
      {antenna && (
        <PatternRows
          antenna={antenna}
          gainDbi={gainDbi}
          canAim={site !== null}
          updateAntenna={updateAntenna}
        />
      )}
    </FormSheet>
  );
}
