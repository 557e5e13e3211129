import Config from 'react-native-config';
import {getApiUrl} from './config';

jest.mock('react-native-config', () => ({}));

afterEach(() => {
  global.__DEV__ = true;
});

test.each([
  ['https://api.example.com', 'https://api.example.com'],
  [' https://api.example.com/ ', 'https://api.example.com'],
  ['https://api.example.com:443/v1/', 'https://api.example.com/v1'],
  ['https://api.example.com:4430', 'https://api.example.com:4430'],
])('normalizes "%s" to %s', (configured, expected) => {
  Config.API_URL = configured;

  expect(getApiUrl()).toBe(expected);
});

test('accepts HTTP in a debug build', () => {
  Config.API_URL = 'http://localhost:8080';

  expect(getApiUrl()).toBe('http://localhost:8080');
});

test('rejects HTTP in a release build', () => {
  global.__DEV__ = false;
  Config.API_URL = 'http://localhost:8080';

  expect(getApiUrl).toThrow('API_URL must start with https://, got');
});

test('names API_URL when it is missing', () => {
  Config.API_URL = undefined;

  expect(getApiUrl).toThrow('API_URL');
});
