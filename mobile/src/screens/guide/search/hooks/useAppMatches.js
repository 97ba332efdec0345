import { useNavigation } from '@react-navigation/native';
import { createMatcher, RANK } from '@visitor-companion/rules/search/matcher.js';
import { useMemo } from 'react';
import { openScreen, openSection } from '#components/openScreen';
import { useHelpGuides } from '#hooks/useHelpGuides';
import { useText } from '#hooks/useText';
import { inBothLanguages } from '#i18n/bothLanguages';
import { localised } from '#i18n/format';
import { SECTION_LOOKS } from '#styles/sections';

const MOST = 4;

/** Screens that have no tile on Home: the key of the title, and an icon. */
const PAGES = {
  WhereToGo: ['care.title', 'hospital-box'],
  HelpGuides: ['guides.title', 'lifebuoy'],
  Phrases: ['phrases.title', 'translate'],
  MedicalCard: ['medical.title', 'card-account-details'],
  EntryRule: ['entry.title', 'calendar-check'],
  Plan: ['tabs.Plan', 'calendar-month'],
  Spending: ['spending.title', 'wallet'],
  Profile: ['profile.title', 'account'],
};

const both = (key) => Object.values(inBothLanguages(key));

/** The guides and the app's own sections that typed words find. Guesses at a misspelling come only `withGuesses`. */
export function useAppMatches(query, withGuesses) {
  const t = useText();
  const navigation = useNavigation();
  const { guides } = useHelpGuides();
  const match = useMemo(() => {
    const part = (key, title, look, open) => ({
      key,
      ...look,
      open,
      title: t(title),
      hint: t('finding.section'),
      names: both(title),
      about: both(`finding.words.${key}`),
    });
    const entries = [
      ...guides.map((guide) => ({
        key: guide.id,
        icon: 'lifebuoy',
        tone: 'danger',
        title: localised(guide, 'title'),
        hint: t('guides.title'),
        names: [guide.title_en, guide.title_ar],
        about: [guide.keywords],
        open: () => openScreen(navigation, 'HelpGuide', { id: guide.id }),
      })),
      ...Object.entries(SECTION_LOOKS).map(([name, look]) =>
        part(name, `sections.${name}`, look, () => openSection(navigation, name)),
      ),
      ...Object.entries(PAGES).map(([name, [title, icon]]) =>
        part(name, title, { icon }, () => openScreen(navigation, name)),
      ),
    ];
    return createMatcher(
      entries,
      ({ names }) => names.filter(Boolean),
      ({ about }) => about.filter(Boolean),
    );
  }, [guides, navigation, t]);

  if (query.trim().length < 2) return [];
  return match(query)
    .filter((_, rank) => withGuesses || rank !== RANK.guess)
    .flat()
    .slice(0, MOST);
}
