import { useSelector } from 'react-redux';

const NOTHING = {};

/** What the visitor said of themselves at the first launch: `{nationality, start_date, end_date}`, each optional. */
export const useGuestVisit = () => useSelector((state) => state.preferences.visit ?? NOTHING);
