export { scriptedTextInput as systemTextInput } from './standIn';
