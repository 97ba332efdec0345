import { addStrings } from '#i18n';
import queueStrings from '#i18n/strings/editor/permits';
import Application from '#screens/editor/permits/application';
import Queue from '#screens/editor/permits';

addStrings(queueStrings);

export default { EditorPermits: Queue, EditorPermit: Application };
