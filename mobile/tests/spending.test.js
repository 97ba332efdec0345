import { screen, waitFor } from '@testing-library/react-native';
import { anExpense } from '../../testing/samples.js';
import { creation, deletion } from '../src/services/account/changes';
import { goOffline, goOnline, launchApp, press, refresh, save, type } from './support/app';

const open = () => launchApp({ as: 'anna@example.test', at: 'Spending' });
const expectFood = (qar) => waitFor(() => expect(screen.getByTestId('total-food')).toHaveTextContent(`Food${qar} QAR`));
const expectRows = (api, rows) => waitFor(() => expect(api.rows('expenses')).toMatchObject(rows));

async function chooseCurrency(code) {
  await press(/^Currency/);
  await type('Search', code);
  await press(new RegExp(`^${code} `));
}

test.each([
  ['دولار', 'USD'],
  ['ريال سعودي', 'SAR'],
  ['british pounds', 'GBP'],
])('the first currency for “%s” is %s', async (query, code) => {
  await open();
  await press('Add expense');
  await press(/^Currency/);
  await type('Search', query);
  expect(
    screen.getAllByText(/^[A-Z]{3} · /).filter(({ props }) => !props.children.startsWith('QAR'))[0],
  ).toHaveTextContent(new RegExp(`^${code}`));
});

test('numbers are read as typed, and 1,250 is a question', async () => {
  const { api } = await open();
  await press('Add expense');
  await type('Amount', '12,50');
  await chooseCurrency('EUR');
  await type('Rate to QAR', '٤');
  await press('Save');
  await expectFood('50.00');

  await press('Add expense');
  expect(await screen.findByLabelText('Rate to QAR')).toHaveDisplayValue('4');
  await type('Amount', '1,250');
  await press('Save');
  await screen.findByText(/Which do you mean/);
  screen.getByRole('button', { name: '1.25' });
  expect(api.rows('expenses')).toHaveLength(1);
  await press('1250.00');
  await press('Save');
  await expectFood('5,050.00');
});

test('a rate of 0 is refused, and a corrected rate changes only its expense, offline too', async () => {
  const { api } = await open();
  await save(creation('expenses', anExpense({ note: 'Lunch' })), creation('expenses', anExpense({ note: 'Dinner' })));
  await goOffline(api);
  await press(/Lunch/);
  await type('Rate to QAR', '0');
  await press('Save');
  await screen.findByText('Enter a number above 0.');
  await type('Rate to QAR', '3.70');
  await press('Save');
  await expectFood('734.00');
  screen.getByText('Waiting to send');
  await goOnline(api);
  await expectRows(api, [{ rate_to_qar: '3.70' }, { rate_to_qar: '3.64' }]);
  expect(api.calls.findLast(({ method }) => method === 'PUT').body).toEqual({
    amount: '100.00',
    currency: 'USD',
    rate_to_qar: '3.70',
  });
});

test('a currency that is changed and changed back keeps its rate', async () => {
  await open();
  await save(
    creation('expenses', anExpense({ note: 'Lunch', rate_to_qar: '3.5' })),
    creation('expenses', anExpense({ note: 'Dinner' })),
  );
  await press(/Lunch/);
  await chooseCurrency('EUR');
  await type('Rate to QAR', '4');
  await chooseCurrency('USD');
  expect(screen.getByLabelText('Rate to QAR')).toHaveDisplayValue('3.5');
  await chooseCurrency('EUR');
  expect(screen.getByLabelText('Rate to QAR')).toHaveDisplayValue('4');
});

test('saving a refused expense repairs it', async () => {
  const { api } = await open();
  api.refuse('POST /expenses', 422, 'invalid', { fields: { amount: 'too_large' }, times: 1 });
  await save(creation('expenses', anExpense({ note: 'Lunch' })));
  await screen.findByText('Not accepted');
  await press(/Lunch/);
  await screen.findByText('This is too large.');
  await type('Amount', '80');
  await press('Save');
  await expectRows(api, [{ amount: '80', note: 'Lunch' }]);
  await waitFor(() => expect(screen.queryByText('Not accepted')).toBeNull());
});

test('typing outlives a deletion that arrives while the form is open', async () => {
  const { api } = await open();
  const lunch = anExpense({ note: 'Lunch' });
  await save(creation('expenses', lunch));
  await press(/Lunch/);
  await type('Amount', '80');
  await save(deletion('expenses', lunch.id));
  await refresh();
  await press('Save');
  await expectRows(api, [{ amount: '80', note: 'Lunch' }]);
});
