export { scriptedDictation as dictation } from './standIn';
