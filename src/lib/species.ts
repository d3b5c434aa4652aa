export const GROUPS = ['conifer', 'deciduous'] as const;
export type Group = (typeof GROUPS)[number];

/** How often a walker meets a species within its own range, likeliest first. */
export const FREQUENCIES = ['common', 'occasional', 'scarce'] as const;
export type Frequency = (typeof FREQUENCIES)[number];
