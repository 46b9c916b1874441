import { applyQuery } from '../../dev/panel/applyQuery';
import { watchedCamera } from './connectedCamera';

test.each([
  ['panel=hidden', { plugged: true, model: 'single', scene: 'fuseBoard' }, 'connected'],
  ['camera=none', { plugged: false }, 'detached'],
  ['camera=denied', { plugged: true }, 'permissionDenied'],
  ['camera=dual&scene=wall', { model: 'dual', scene: 'wall' }, 'connected'],
])('?%s sets the camera up before the app connects', async (query, state, outcome) => {
  const { camera, events } = watchedCamera();
  expect(applyQuery(camera, new URLSearchParams(query))).toBeNull();
  await camera.connect();
  expect(camera.state.getState()).toMatchObject(state);
  expect(events.at(-1).type).toBe(outcome);
});

test('a misspelt scene gets the list of scenes', () => {
  expect(applyQuery(watchedCamera().camera, new URLSearchParams('scene=roof'))).toMatch(
    /scene.*fuseBoard.*wall.*floor/,
  );
});
