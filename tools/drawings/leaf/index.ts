export { foliagePart } from './foliage';
