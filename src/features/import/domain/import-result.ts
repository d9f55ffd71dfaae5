import type { GeoPoint, HeightReference } from '@ridgelink/protocol';

import type { Message } from '@/core/i18n/translate';

export interface ImportedHeight {
  readonly heightM: number;
  readonly reference: HeightReference;
}

export interface ImportedSite {
  /** Never empty, but neither unique nor limited in length. */
  readonly name: string;
  readonly position: GeoPoint;
  /** The antenna's. Null when the file gives none, or while its unit is an open question. */
  readonly height: ImportedHeight | null;
}

export interface ImportedRoute {
  readonly name: string;
  /** Each has two points or more. */
  readonly segments: readonly (readonly GeoPoint[])[];
}

export interface SkippedItem {
  /** For example `Row 5, “Barn”`. */
  readonly label: Message;
  readonly cause: Message;
}

/** What a file may leave open, and the possible answers. */
export const QUESTION_OPTIONS = {
  firstAxis: ['lat', 'lon'],
  heightUnit: ['ft', 'm'],
  heightMeaning: ['antenna', 'ground'],
  pointMeaning: ['sites', 'route'],
} as const;

export type QuestionId = keyof typeof QUESTION_OPTIONS;

export type ImportAnswers = {
  readonly [Id in QuestionId]?: (typeof QUESTION_OPTIONS)[Id][number];
};

export type ImportAnswer = NonNullable<ImportAnswers[QuestionId]>;

export interface ImportQuestion {
  readonly id: QuestionId;
  /** What is ambiguous in the file. */
  readonly detail: Message;
  /** The option that the result follows, given or presumed. Null when there is nothing to presume. */
  readonly answer: ImportAnswer | null;
}

export interface ImportResult {
  readonly sites: readonly ImportedSite[];
  readonly routes: readonly ImportedRoute[];
  readonly skipped: readonly SkippedItem[];
  /** Answered questions stay in the list, so that the user can change the answer. */
  readonly questions: readonly ImportQuestion[];
}
