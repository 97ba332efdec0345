export default [
  {
    name: 'Permit',
    path: 'permit',
    title: 'permit.title',
    load: () => import('#screens/visitor/permit'),
    tab: 'passport',
  },
  { name: 'EntryRule', path: 'permit/check', title: 'entry.title', load: () => import('#screens/guide/entry') },
  {
    name: 'PermitWizard',
    path: 'permit/apply',
    title: 'permit.application',
    load: () => import('#screens/visitor/permitWizard'),
    signedIn: true,
  },
  {
    name: 'PermitCorrection',
    path: 'permit/correct/:id',
    title: 'family.correction',
    load: () => import('#screens/visitor/permitWizard/correction'),
    signedIn: true,
  },
  {
    name: 'EarlierPermit',
    path: 'permit/earlier/:id',
    title: 'permit.application',
    load: () => import('#screens/visitor/permit/earlier'),
    signedIn: true,
  },
  {
    name: 'PermitDocument',
    path: 'permit/document/:id',
    title: 'permit.title',
    load: () => import('#screens/visitor/permitDocument'),
    signedIn: true,
  },
];
