export { everydayMatcher } from './foodTables';
