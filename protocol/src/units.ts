export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_MILE = 1609.344;
export const METERS_PER_KILOMETER = 1000;
export const RADIANS_PER_DEGREE = Math.PI / 180;
