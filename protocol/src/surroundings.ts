/** The ground cover around one antenna. An absent value means `open`, which adds no loss. */
export const SURROUNDINGS = ['open', 'mixed', 'dense'] as const;

export type Surroundings = (typeof SURROUNDINGS)[number];
