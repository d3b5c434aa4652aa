/**
 * What every kind of drawing is made with. Build paths (geometry, curves, shapes), paint them into
 * parts (paint, stems), arrange the parts (part), and finish with `plate`, or `fit` and `writeSvg`.
 */
export * from './curves';
export * from './drawing';
export * from './fit';
export * from './geometry';
export * from './paint';
export * from './palette';
export * from './part';
export * from './plate';
export * from './random';
export * from './shapes';
export * from './stems';
export * from './svg';
