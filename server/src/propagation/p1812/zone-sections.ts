/** The radio-climatic zones, by the codes of the ITU-R's profile files. */
export const ZONE = { sea: 1, coastalLand: 3, inland: 4 } as const;

/** A run of consecutive samples in one zone. */
export interface ZoneSection {
  /** A value of {@link ZONE}. */
  readonly zone: number;
  readonly firstIndex: number;
  readonly lastIndex: number;
}

export function listZoneSections(
  sampleCount: number,
  getZone: (index: number) => number
): ZoneSection[] {
  const sections: ZoneSection[] = [];
  let firstIndex = 0;
  while (firstIndex < sampleCount) {
    const zone = getZone(firstIndex);
    let lastIndex = firstIndex;
    while (lastIndex + 1 < sampleCount && getZone(lastIndex + 1) === zone)
      lastIndex++;
    sections.push({ zone, firstIndex, lastIndex });
    firstIndex = lastIndex + 1;
  }
  return sections;
}
