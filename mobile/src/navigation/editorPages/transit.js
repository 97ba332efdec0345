import { addStrings } from '#i18n';
import strings from '#i18n/strings/editor/transit';
import FeedImport from '#screens/editor/feedImport';
import Feeds from '#screens/editor/feeds';

addStrings(strings);

export default { EditorTransit: Feeds, EditorTransitImport: FeedImport };
