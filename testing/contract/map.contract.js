export default function mapContract(api) {
  test('until a map is imported there is no street pack', async () => {
    expect((await api.guest.get('/map/about')).body).toEqual({ pack: null });
    expect((await api.guest.post('/sync', { cursors: {}, map: true })).body.map).toBeNull();
    expect(await api.guest.get('/map')).toMatchObject({ status: 404, body: { error: { code: 'not_found' } } });
  });
}
