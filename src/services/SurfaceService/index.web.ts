export { recordingSurfaces as surfaces } from './standIn';
