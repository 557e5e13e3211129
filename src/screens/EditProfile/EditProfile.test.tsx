import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  DROP_CONNECTION,
  Failure,
  launchApp,
  MAYA,
  pressControl,
} from '../../../dev/testing';
import {createAccountRoutes} from '../../../dev/testing/account';

const typeName = async (name: string) => {
  const input = await screen.findByLabelText('Display name');
  await act(async () => fireEvent.changeText(input, name));
};

describe('Profile setup', () => {
  const launchSetup = (routes = {}) =>
    launchApp({
      routes: {
        ...createAccountRoutes({displayName: '', lastSeenIntroVersion: ''}),
        ...routes,
      },
    });

  test('saves the trimmed name, marks the introduction as seen and leads to Home', async () => {
    const {server} = await launchSetup();
    await typeName('  Maya ');

    await pressControl('Continue');

    expect(await screen.findByRole('button', {name: 'Home'})).toBeSelected();
    expect(server.listRequests('PATCH /me').map(({body}) => body)).toEqual([
      {displayName: 'Maya', lastSeenIntroVersion: '1.0.0'},
    ]);
  });

  test.each([
    ['blank', '   ', /Enter a name/],
    ['31 characters long', 'a'.repeat(31), /Keep it to 30/],
  ])('refuses a name that is %s', async (_case, name, message) => {
    const {server} = await launchSetup();
    await typeName(name);

    await pressControl('Continue');

    expect(await screen.findByRole('alert', {name: message})).toBeOnTheScreen();
    expect(server.listRequests('PATCH /me')).toEqual([]);
  });

  test('counts an emoji as one character', async () => {
    await launchSetup();
    await typeName('💪'.repeat(30));

    await pressControl('Continue');

    expect(await screen.findByRole('button', {name: 'Home'})).toBeOnTheScreen();
  });

  test('uploads a picked photo resized to 512 pixels', async () => {
    const {server, services} = await launchSetup();
    const resize = jest.spyOn(services.images, 'resize');
    await typeName('Maya');
    await pressControl('Add photo');

    await pressControl('Continue');

    await screen.findByRole('button', {name: 'Home'});
    expect(resize).toHaveBeenCalledWith(services.imagePicker.pickedUri, 512);
    expect(server.listRequests('PUT /me/avatar')).toHaveLength(1);
  });

  test('keeps the form when the photo is refused', async () => {
    await launchSetup({'PUT /me/avatar': new Failure(400, 'invalid_image')});
    await typeName('Maya');
    await pressControl('Add photo');

    await pressControl('Continue');

    expect(await screen.findByText(/photo can’t be used/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Maya')).toBeOnTheScreen();
  });

  test('explains a photo that cannot be decoded', async () => {
    const {services} = await launchSetup();
    jest
      .spyOn(services.images, 'resize')
      .mockRejectedValue(new Error('decode'));

    await pressControl('Add photo');

    expect(await screen.findByText(/photo can’t be used/)).toBeOnTheScreen();
  });
});

describe('Edit profile', () => {
  const openForm = async (routes = {}) => {
    const app = await launchApp({
      routes: {
        ...createAccountRoutes(),
        [`GET /users/${MAYA.id}/statistics`]: {
          person: MAYA,
          since: '2026-06-01T08:00:00Z',
          countedWorkouts: 0,
          currentStreak: 0,
          bestStreak: 0,
          selfiesRequested: 0,
          selfiesOnTime: 0,
          leagues: [],
        },
        ...routes,
      },
    });
    await pressControl('Profile');
    await pressControl('Edit profile');
    return app;
  };

  test('returns to a Profile that shows the new name', async () => {
    await openForm();
    await typeName('Maya O.');

    await pressControl('Save');

    expect(
      await screen.findByRole('heading', {name: 'Maya O.'}),
    ).toBeOnTheScreen();
  });

  test('removes the photo on save', async () => {
    const {server} = await openForm(
      createAccountRoutes({avatarUrl: '/images/avatar'}),
    );
    await pressControl('Remove photo');

    await pressControl('Save');

    await screen.findByText('Profile saved');
    expect(server.listRequests('DELETE /me/avatar')).toHaveLength(1);
  });

  test('keeps the typed name when saving fails', async () => {
    await openForm({'PATCH /me': DROP_CONNECTION});
    await typeName('Maya O.');

    await pressControl('Save');

    expect(await screen.findByText(/Can’t reach/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Maya O.')).toBeOnTheScreen();
  });

  test('asks before a typed name is discarded', async () => {
    await openForm();
    await typeName('Maya O.');

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(await screen.findByDisplayValue('Maya O.')).toBeOnTheScreen();
  });

  test('closes without a question when a picked photo was removed again', async () => {
    await openForm();
    await pressControl('Add photo');
    await pressControl('Remove photo');

    await pressControl('Back');

    expect(
      await screen.findByRole('heading', {name: 'Profile'}),
    ).toBeOnTheScreen();
  });
});
