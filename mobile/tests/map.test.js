import { act, fireEvent, screen } from '@testing-library/react-native';
import { TOWN, townPack } from '../../testing/streets/town.js';
import { refreshStreets } from '../src/services/streets';
import { createFakeApi, device, launchApp, press, see } from './support/app';

const HIDDEN_TOO = { includeHiddenElements: true };
const finger = (pageX) => ({ nativeEvent: { touches: [{ pageX, pageY: 300 }] } });

test('a map offers the streets, draws them once they are fetched, and slides them under a finger', async () => {
  device.connection = 'cellular';
  const api = createFakeApi();
  api.setMap(townPack());
  await launchApp({ api, at: 'Map', params: { ...TOWN.centre, name: 'Here' } });
  const map = await screen.findByLabelText(/^Sketch map/);
  fireEvent(map, 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
  await act(refreshStreets);
  await press('Download the map');
  await see('© OpenStreetMap contributors');
  expect(screen.queryByText(/MB of data/)).toBeNull();
  expect(screen.getAllByText('Street 8', HIDDEN_TOO).length).toBeGreaterThan(0);

  const pinAt = () => screen.getByRole('button', { name: 'Here' });
  const placedAt = (translateX) => ({
    transform: [{ translateX: expect.closeTo(translateX) }, expect.anything(), expect.anything()],
  });
  const styleOf = (part) => Object.assign({}, ...[part.props.style].flat(9));
  await act(async () => map.props.onResponderGrant(finger(100)));
  await act(async () => map.props.onResponderMove(finger(160)));
  expect(styleOf(pinAt())).toMatchObject(placedAt(0));
  expect(styleOf(map.children[0])).toMatchObject(placedAt(60));
  await act(async () => map.props.onResponderRelease());
  expect(styleOf(pinAt())).toMatchObject(placedAt(60));
  expect(styleOf(map.children[0])).toMatchObject(placedAt(0));
});
