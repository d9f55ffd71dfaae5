import type { TextKey } from '@/core/i18n/translate';

import type { ImportAnswers, ImportQuestion } from './import-result';

type Answer<Id extends keyof ImportAnswers> = NonNullable<ImportAnswers[Id]>;

export function createHeightUnitQuestion(
  title: string,
  answer: Answer<'heightUnit'> | null
): ImportQuestion {
  return {
    id: 'heightUnit',
    title: { key: 'importHeightUnitTitle' },
    detail: title
      ? { key: 'importHeightUnitDetail', values: { title } }
      : { key: 'importHeightUnitDetailUntitled' },
    options: [
      { value: 'ft', label: { key: 'importOptionFeet' } },
      { value: 'm', label: { key: 'importOptionMeters' } },
    ],
    answer,
  };
}

export function createHeightMeaningQuestion(
  title: string,
  answer: Answer<'heightMeaning'>
): ImportQuestion {
  return {
    id: 'heightMeaning',
    title: { key: 'importHeightMeaningTitle' },
    detail: title
      ? { key: 'importHeightMeaningDetail', values: { title } }
      : { key: 'importHeightMeaningDetailUntitled' },
    options: [
      { value: 'antenna', label: { key: 'importOptionAntenna' } },
      { value: 'ground', label: { key: 'importOptionGround' } },
    ],
    answer,
  };
}

export function createRowMeaningQuestion(
  answer: Answer<'rowMeaning'>
): ImportQuestion {
  return {
    id: 'rowMeaning',
    title: { key: 'importRowMeaningTitle' },
    detail: { key: 'importRowMeaningDetail' },
    options: [
      { value: 'sites', label: { key: 'importOptionSites' } },
      { value: 'route', label: { key: 'importOptionRoute' } },
    ],
    answer,
  };
}

export function createFirstAxisQuestion(
  detailKey: TextKey,
  answer: Answer<'firstAxis'>
): ImportQuestion {
  return {
    id: 'firstAxis',
    title: { key: 'importFirstAxisTitle' },
    detail: { key: detailKey },
    options: [
      { value: 'lat', label: { key: 'importOptionLatitude' } },
      { value: 'lon', label: { key: 'importOptionLongitude' } },
    ],
    answer,
  };
}
