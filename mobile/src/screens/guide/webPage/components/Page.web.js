import { hostOf } from '@visitor-companion/rules/places/links.js';
import { EmptyState } from '#components/StateViews';

/** Most sites refuse to be framed, so in a browser the screen's own button opens the page in a tab. */
export const Page = ({ url }) => <EmptyState icon="web" title={hostOf(url)} />;
