import { useSelector } from 'react-redux';
import { useText } from '#hooks/useText';
import { chooseLanguage } from '#services/preferences';
import { refreshUser } from '#services/session';
import { Button } from './Button';

/** Switches to the other language, and is named in it. */
export function LanguageButton(props) {
  const t = useText();
  const other = useSelector((state) => (state.preferences.language === 'ar' ? 'en' : 'ar'));
  async function change() {
    await chooseLanguage(other);
    refreshUser().catch(() => {});
  }
  return (
    <Button small icon="translate" onPress={change} {...props}>
      {t('common.otherLanguage')}
    </Button>
  );
}
