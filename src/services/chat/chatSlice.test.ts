import fc from 'fast-check';
import {JONAS, LEAGUE_ID, MAYA} from '../../../dev/testing/factories';
import {FakeChat} from '../../../dev/testing/FakeChat';
import {
  chatSlice,
  eventsReceived,
  pageLoaded,
  readStatesReceived,
  snapshotLoaded,
} from './chatSlice';
import {getCursor} from './messageWindow';
import {messageDelivered} from './outboxSlice';

const PAGE_SIZE = 3;
const leagueId = LEAGUE_ID;

/** The reducer, a server, and a network that delays, repeats and loses actions. */
const createSimulation = () => {
  const chat = new FakeChat();
  ['a', 'b', 'c', 'd', 'e'].forEach(text => chat.send(JONAS, text));
  const toEventsAction = events =>
    eventsReceived({leagueId, events, userId: MAYA.id});
  const requestSnapshot = (query = {}) =>
    snapshotLoaded({
      leagueId,
      page: chat.getPage({...query, limit: PAGE_SIZE}),
    });
  let state = chatSlice.reducer(undefined, requestSnapshot());
  const getWindow = () => state.windows[leagueId];
  const dispatch = action => (state = chatSlice.reducer(state, action));
  const requestEvents = () =>
    toEventsAction(chat.listEvents(getWindow().sequence, PAGE_SIZE));
  const requestPage = direction => {
    const cursor = getCursor(getWindow(), direction);
    const key = direction === 'older' ? 'before' : 'after';
    const page = chat.getPage({[key]: cursor, limit: PAGE_SIZE});
    return cursor === null
      ? []
      : [pageLoaded({leagueId, direction, cursor, page})];
  };

  const inTransit = [];
  const broadcast = event => inTransit.push(toEventsAction([event]));
  const pickId = index => chat.messages[index % chat.messages.length]?.id;
  const steps = {
    send: () => broadcast(chat.send(JONAS, 'text')),
    reply: index => {
      const event = chat.send(MAYA, 'reply', {replyToId: pickId(index)});
      broadcast(event);
      const {message} = event;
      inTransit.push(messageDelivered({clientId: message.clientId, message}));
    },
    delete: index => pickId(index) && broadcast(chat.delete(pickId(index))),
    react: index =>
      pickId(index) &&
      broadcast(chat.setReactions(pickId(index), {'🔥': [`user-${index}`]})),
    read: () => {
      chat.lastReadSequence = chat.sequence;
      dispatch(readStatesReceived([chat.getReadState()]));
    },
    recount: () => inTransit.push(readStatesReceived([chat.getReadState()])),
    catchUp: () => inTransit.push(requestEvents()),
    loadOlder: () => inTransit.push(...requestPage('older')),
    loadNewer: () => inTransit.push(...requestPage('newer')),
    jump: index => inTransit.push(requestSnapshot({around: pickId(index)})),
    deliverNext: () => inTransit.splice(0, 1).forEach(dispatch),
    reorder: index =>
      inTransit.splice(index % inTransit.length, 1).forEach(dispatch),
    duplicate: index =>
      inTransit.length > 0 && dispatch(inTransit[index % inTransit.length]),
    disconnect: () => inTransit.splice(0),
  };

  const finishCatchUp = () => {
    while (getWindow().sequence < chat.sequence) {
      dispatch(requestEvents());
    }
  };
  const loadAllPages = () =>
    ['older', 'newer'].forEach(direction => {
      while (getCursor(getWindow(), direction) !== null) {
        requestPage(direction).forEach(dispatch);
      }
    });
  return {chat, steps, finishCatchUp, loadAllPages, getState: () => state};
};

const stepsArbitrary = fc.array(
  fc.tuple(
    fc.constantFrom(...Object.keys(createSimulation().steps), 'deliverNext'),
    fc.nat(20),
  ),
  {maxLength: 60, size: 'max'},
);
const PROPERTY_OPTIONS = {seed: 20270108, numRuns: 500};

test('a snapshot plus events equals a fresh snapshot', () => {
  fc.assert(
    fc.property(stepsArbitrary, steps => {
      const simulation = createSimulation();
      steps.forEach(([name, index]) => simulation.steps[name](index));

      simulation.finishCatchUp();
      simulation.loadAllPages();

      expect(simulation.getState().windows[leagueId].messages).toEqual(
        simulation.chat.getPage({limit: Infinity}).messages,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('an unread count that is not behind equals the server’s', () => {
  fc.assert(
    fc.property(stepsArbitrary, steps => {
      const simulation = createSimulation();
      steps.forEach(([name, index]) => simulation.steps[name](index));
      simulation.finishCatchUp();

      const readState = simulation.getState().readStates[leagueId];
      fc.pre(readState.sequence === simulation.chat.sequence);
      expect(readState).toEqual(simulation.chat.getReadState());
    }),
    {...PROPERTY_OPTIONS, numRuns: 150},
  );
});

test('a restored message returns to its position and to its quotes', () => {
  const chat = new FakeChat();
  const {message} = chat.send(JONAS, 'Original');
  chat.send(MAYA, 'Reply', {replyToId: message.id});
  chat.delete(message.id);
  const event = {
    type: 'message.restored',
    leagueId,
    sequence: chat.sequence + 1,
    message,
  };

  const {windows} = [
    snapshotLoaded({leagueId, page: chat.getPage()}),
    eventsReceived({leagueId, events: [event], userId: MAYA.id}),
  ].reduce(chatSlice.reducer, undefined);

  expect(windows[leagueId].messages).toMatchObject([
    {text: 'Original'},
    {text: 'Reply', replyTo: {state: 'visible', text: 'Original'}},
  ]);
});
