import { useState } from 'react';

import type {
  Propagation,
  Station,
} from '@/features/project/domain/parameters';
import type { SiteParameters } from '@/features/project/domain/site-parameters';

export interface FormValues extends SiteParameters {
  /** Null while the transmitter is not placed. */
  readonly lat: number | null;
  readonly lon: number | null;
}

export interface SectionProps {
  readonly values: FormValues;
  readonly updateValues: (changes: Partial<FormValues>) => void;
  readonly updateStation: (changes: Partial<Station>) => void;
  readonly updateMobile: (changes: Partial<Station>) => void;
  readonly updatePropagation: (changes: Partial<Propagation>) => void;
}

export function useFormValues(initialValues: FormValues): SectionProps {
  const [values, setValues] = useState(initialValues);
  const createUpdater =
    <Group extends 'station' | 'mobile' | 'propagation'>(group: Group) =>
    (changes: Partial<FormValues[Group]>) =>
      setValues((current) => ({
        ...current,
        [group]: { ...current[group], ...changes },
      }));
  return {
    values,
    updateValues: (changes) =>
      setValues((current) => ({ ...current, ...changes })),
    updateStation: createUpdater('station'),
    updateMobile: createUpdater('mobile'),
    updatePropagation: createUpdater('propagation'),
  };
}
