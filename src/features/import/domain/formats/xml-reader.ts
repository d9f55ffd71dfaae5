import type { TimeSlicer } from '@/core/helpers/time-slicer';

import type { SourceFeature } from '../source-feature';

/** Collects the features of one XML format. Names are in lower case, without their namespace prefix. */
export interface XmlReader {
  readonly openElement: (
    name: string,
    attributes: Readonly<Record<string, string>>
  ) => void;
  /** `text` is the content of an element that has no children. */
  readonly closeElement: (
    name: string,
    parentName: string,
    text: string
  ) => void;
  readonly listFeatures: (slicer: TimeSlicer) => Promise<SourceFeature[]>;
}
