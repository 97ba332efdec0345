// The console is one chunk. Code that a second lazy chunk shared with it would move into the one that visitors download.
import { addStrings } from '#i18n';
import frame from '#i18n/strings/editor/console';
import content from '#i18n/strings/editor/content';
import desk from '#i18n/strings/editor/desk';
import fields from '#i18n/strings/editor/fields';
import imports from '#i18n/strings/editor/imports';
import looks from '#i18n/strings/editor/looks';
import permits from '#i18n/strings/editor/permits';
import streetMap from '#i18n/strings/editor/streetMap';
import transit from '#i18n/strings/editor/transit';
import { ContentForm } from './content/ContentForm';
import { ContentList } from './content/ContentList';
import FeedImport from './feedImport';
import Feeds from './feeds';
import Imports from './imports';
import StreetMap from './imports/StreetMap';
import Looks from './looks';
import Overview from './overview';
import Queue from './permits';
import Application from './permits/application';
import PermitBatch from './permits/batch';

addStrings(frame, content, desk, fields, imports, looks, permits, streetMap, transit);

export default {
  Application,
  ContentForm,
  ContentList,
  FeedImport,
  Feeds,
  Imports,
  Looks,
  Overview,
  PermitBatch,
  Queue,
  StreetMap,
};
