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
  /** The number of points before simplification. */
  readonly sourcePointCount: number;
}

export interface SkippedItem {
  /** For example `Row 5, “Barn”`. */
  readonly label: Message;
  readonly cause: Message;
}

export interface ImportAnswers {
  readonly firstAxis?: 'lat' | 'lon';
  readonly heightUnit?: 'ft' | 'm';
  readonly heightMeaning?: 'antenna' | 'ground';
  readonly rowMeaning?: 'sites' | 'route';
}

export type QuestionId = keyof ImportAnswers;

export type ImportQuestion = {
  readonly [Id in QuestionId]: {
    readonly id: Id;
    readonly title: Message;
    /** What is ambiguous in the file. */
    readonly detail: Message;
    readonly options: readonly {
      readonly value: NonNullable<ImportAnswers[Id]>;
      readonly label: Message;
    }[];
    /** The option that the result follows, given or presumed. Null when there is nothing to presume. */
    readonly answer: NonNullable<ImportAnswers[Id]> | null;
  };
}[QuestionId];

export interface ImportResult {
  readonly sites: readonly ImportedSite[];
  readonly routes: readonly ImportedRoute[];
  readonly skipped: readonly SkippedItem[];
  /** Answered questions stay in the list, so that the user can change the answer. */
  readonly questions: readonly ImportQuestion[];
}
