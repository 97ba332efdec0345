import { addStrings } from '#i18n';
import strings from '#i18n/strings/editor/imports';
import Imports from '#screens/editor/imports';

addStrings(strings);

export default { EditorImports: Imports };
