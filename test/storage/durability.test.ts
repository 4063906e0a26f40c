import * as fc from 'fast-check';

import { PROPERTY_PARAMETERS } from '../arbitraries';
import { buildFields } from '../builders';
import { createFakeServices } from '../fakes/fakeServices';
import { launchStore } from './storeHelpers';

const NEXT_STATES = {
  Draft: 'InReview',
  InReview: 'Approved',
  Approved: 'Shipped',
  Shipped: 'RolledBack',
  RolledBack: 'Draft',
};

/**
 * `runAction` calls the store. `updateModel` applies the same change to the model, which shares no
 * code with the store. `card` is the model's record of the target card.
 */
const OPERATIONS = {
  create: {
    runAction: ({ actions, text }) => actions.createEndpoint(buildFields({ owner: text })),
    updateModel: ({ model, text, result }) =>
      model.cards.push({ id: result, owner: text, state: 'Draft', archived: false, notes: [] }),
  },
  edit: {
    runAction: ({ actions, card, text }) =>
      actions.editEndpoint(card.id, buildFields({ owner: text, state: card.state })),
    updateModel: ({ card, text, initialState }) =>
      Object.assign(card, { owner: text, state: initialState }),
  },
  addNote: {
    runAction: ({ actions, card, text }) => actions.addNote(card.id, text),
    updateModel: ({ card, text }) => card.notes.push(text),
  },
  changeState: {
    runAction: ({ actions, card }) => actions.changeState([card.id], NEXT_STATES[card.state]),
    updateModel: ({ card, initialState }) => (card.state = NEXT_STATES[initialState]),
  },
  archive: {
    runAction: ({ actions, card }) => actions.archiveEndpoints([card.id]),
    updateModel: ({ card }) => (card.archived = true),
  },
  unarchive: {
    runAction: ({ actions, card }) => actions.unarchiveEndpoints([card.id]),
    updateModel: ({ card }) => (card.archived = false),
  },
  delete: {
    runAction: ({ actions, card }) => actions.deleteEndpoints([card.id]),
    updateModel: ({ model, card }) => (model.cards = model.cards.filter((other) => other !== card)),
  },
  setDefaultOwner: {
    runAction: ({ store, text }) =>
      store.updateSettings((settings) => ({ ...settings, defaultOwner: text })),
    updateModel: ({ model, text }) => (model.defaultOwner = text),
  },
  erase: {
    runAction: ({ store }) => store.eraseAllData(),
    updateModel: ({ model }) => Object.assign(model, { cards: [], defaultOwner: '' }),
  },
};

const operationArbitrary = fc.record({
  name: fc.oneof(
    { arbitrary: fc.constant('create'), weight: 1 },
    { arbitrary: fc.constantFrom(...Object.keys(OPERATIONS)), weight: 2 },
  ),
  cardIndex: fc.nat(),
  text: fc.string({ unit: 'binary', minLength: 1 }),
});

/** The operations of one batch overlap. */
const batchArbitrary = fc.record({
  operations: fc.array(operationArbitrary, { minLength: 2, maxLength: 6 }),
  endsWithRestart: fc.boolean(),
});

/** Lets `scheduler` order the writes, and rejects those that `rejections` marks. */
function scheduleWrites(storage, scheduler, rejections) {
  for (const methodName of ['setItem', 'multiRemove']) {
    const writeValues = storage[methodName];
    storage[methodName] = async (...parameters) => {
      await scheduler.schedule(Promise.resolve());
      if (rejections.next().value) throw new Error('Disk full.');
      return writeValues(...parameters);
    };
  }
}

/** Starts all `operations` at once, and applies the acknowledged ones to `model` in call order. */
async function runBatch({ actions, store }, model, operations) {
  const calls = operations.map(({ name, cardIndex, text }) => {
    const card = model.cards[cardIndex % model.cards.length];
    const operation = card === undefined ? OPERATIONS.create : OPERATIONS[name];
    return {
      ...operation,
      input: { actions, store, model, card, text, initialState: card?.state },
    };
  });
  const outcomes = await Promise.allSettled(calls.map(({ runAction, input }) => runAction(input)));
  calls.forEach(({ updateModel, input }, index) => {
    const { status, value } = outcomes[index];
    if (status === 'fulfilled') updateModel({ ...input, result: value });
  });
}

function convertToModel({ endpoints, settings }) {
  const cards = endpoints.map(({ id, owner, state, archived, events }) => {
    const notes = events.filter(({ kind }) => kind === 'Note').map(({ text }) => text);
    return { id, owner, state, archived, notes };
  });
  return { cards, defaultOwner: settings.defaultOwner };
}

// 50 runs of at least 20 batches of at least 2 operations make at least 2,000 operations.
it('holds exactly the acknowledged changes after a restart', async () => {
  const property = fc.asyncProperty(
    fc.array(batchArbitrary, { minLength: 20, maxLength: 30 }),
    fc.infiniteStream(fc.constantFrom(false, false, false, true)),
    fc.scheduler(),
    async (batches, rejections, scheduler) => {
      const services = createFakeServices();
      scheduleWrites(services.storage, scheduler, rejections);
      const model = { cards: [], defaultOwner: '' };
      let session = await launchStore(services);

      for (const { operations, endsWithRestart } of batches) {
        await scheduler.waitFor(runBatch(session, model, operations));
        const restartedSession = await launchStore(services);

        expect(convertToModel(session.store.getSnapshot())).toEqual(model);
        expect(convertToModel(restartedSession.store.getSnapshot())).toEqual(model);
        if (endsWithRestart) session = restartedSession;
      }
    },
  );

  await fc.assert(property, { ...PROPERTY_PARAMETERS, numRuns: 50 });
});
