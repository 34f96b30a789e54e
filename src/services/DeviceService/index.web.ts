export { scriptedDevice as device } from './standIn';
