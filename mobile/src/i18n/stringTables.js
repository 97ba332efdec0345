// Which strings are added for the launch screen, for Home, and for the first screen that loads on demand.
// The release web build divides them otherwise, so as to download few at launch: see web/stringTables.js.
import { VISITOR_STRINGS } from './strings';
import common from './strings/common';
import emergency from './strings/emergency';

export const launchTables = () => [common, emergency];
export const homeTables = () => VISITOR_STRINGS;
export const laterTables = async () => [];
