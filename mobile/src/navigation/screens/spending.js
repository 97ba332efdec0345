export default [
  {
    name: 'Spending',
    path: 'spending',
    title: 'spending.title',
    load: () => import('#screens/visitor/spending'),
    signedIn: true,
  },
  {
    name: 'ExpenseForm',
    path: 'spending/expense',
    title: 'spending.expense',
    load: () => import('#screens/visitor/spending/form'),
    signedIn: true,
  },
];
