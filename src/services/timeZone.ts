export { followTimeZone } from '../native/timeZone';
