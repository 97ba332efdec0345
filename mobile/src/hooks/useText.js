import { useTranslation } from 'react-i18next';
import { i18n } from '#i18n';

/** `t(key, values)`, in a component that redraws when the language changes. */
export const useText = () => useTranslation(undefined, { i18n }).t;
