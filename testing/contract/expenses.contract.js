import { anExpense } from '../samples.js';

export default function expensesContract(api) {
  test("an expense keeps to its currency's decimals and QAR to a rate of 1, also when one field changes", async () => {
    const visitor = await api.signIn();
    const { id } = (await visitor.post('/expenses', anExpense({ amount: '12.50' }))).body;
    const refusal = async (changes) => (await visitor.put(`/expenses/${id}`, changes)).body.error?.fields;
    expect(await refusal({ amount: '1.255' })).toEqual({ amount: 'too_many_decimals' });
    expect(await refusal({ currency: 'JPY' })).toEqual({ amount: 'too_many_decimals' });
    expect(await refusal({ currency: 'QAR' })).toEqual({ rate_to_qar: 'qar_rate_is_one' });
    expect(await refusal({ rate_to_qar: '0' })).toEqual({ rate_to_qar: 'not_positive' });
    expect(await refusal({ amount: '1,250' })).toEqual({ amount: 'bad_number' });
    expect(await refusal({ amount: '1.255', currency: 'KWD' })).toBeUndefined();
  });
}
