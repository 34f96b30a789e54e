export { browserDisk as disk } from './standIn';
