import { buildEndpoint, buildFields } from '../builders';
import { launchWithEndpoints, launchWithValues, listIds, loadSnapshot } from './storeHelpers';

const ENDPOINTS = ['a', 'b', 'c'].map((id) => buildEndpoint({ id }));

describe('endpoint actions', () => {
  it('resolves to the id of a created card', async () => {
    const { actions, services } = await launchWithValues();

    const id = await actions.createEndpoint(buildFields());

    expect(listIds(await loadSnapshot(services))).toEqual([id]);
  });

  it('resolves to the id of a duplicate', async () => {
    const { actions, services } = await launchWithEndpoints(ENDPOINTS);

    const id = await actions.duplicateEndpoint(ENDPOINTS[0]);

    expect(listIds(await loadSnapshot(services))).toEqual(['a', 'b', 'c', id]);
  });

  it('writes nothing for an edit that changes nothing', async () => {
    const { actions, storage } = await launchWithEndpoints(ENDPOINTS);

    await actions.editEndpoint('a', buildFields());

    expect(storage.writtenKeys).toEqual([]);
  });

  it('keeps the identity of the cards that an edit does not touch', async () => {
    const { actions, store } = await launchWithEndpoints(ENDPOINTS);
    const untouchedEndpoint = store.getSnapshot().endpoints[1];

    await actions.editEndpoint('a', buildFields({ risk: 'Low' }));

    expect(store.getSnapshot().endpoints[1]).toBe(untouchedEndpoint);
  });

  it('deletes a card together with its events', async () => {
    const { actions, storage } = await launchWithEndpoints([buildEndpoint({ id: 'a' })]);
    await actions.addNote('a', 'Called the partner.');

    await actions.deleteEndpoints(['a']);

    expect(storage.values.get('endpoints')).toBe('[]');
  });

  it.each([
    ['an edit', (actions) => actions.editEndpoint('deleted', buildFields())],
    ['a note', (actions) => actions.addNote('deleted', 'Called the partner.')],
  ])('rejects %s for a card that no longer exists', async (_name, runAction) => {
    const { actions } = await launchWithEndpoints(ENDPOINTS);

    await expect(runAction(actions)).rejects.toThrow('No endpoint has id "deleted".');
  });
});

describe('actions on a selection', () => {
  it.each(['changeState', 'archiveEndpoints', 'deleteEndpoints'])(
    'runs %s as one write',
    async (actionName) => {
      const { actions, storage } = await launchWithEndpoints(ENDPOINTS);

      await actions[actionName](['a', 'c'], 'InReview');

      expect(storage.writtenKeys).toEqual(['migration', 'endpoints']);
    },
  );

  it('changes only the selected cards that still exist', async () => {
    const { actions, store } = await launchWithEndpoints(ENDPOINTS);

    await actions.archiveEndpoints(['a', 'deleted', 'c']);

    const { endpoints } = store.getSnapshot();
    expect(endpoints.map(({ archived }) => archived)).toEqual([true, false, true]);
  });

  it('changes no card when one does not allow the transition', async () => {
    const shippedEndpoint = buildEndpoint({ id: 'shipped', state: 'Shipped' });
    const { actions, storage } = await launchWithEndpoints([...ENDPOINTS, shippedEndpoint]);

    await expect(actions.changeState(['a', 'shipped'], 'InReview')).rejects.toThrow('not allowed');

    expect(storage.writtenKeys).toEqual([]);
  });
});
