import { parseAppSettings } from '../app-settings';

const SETTINGS = {
  FIREBASE_API_KEY: 'key',
  FIREBASE_PROJECT_ID: 'project',
  FIREBASE_APP_ID: 'app',
};

test('missing and empty settings are named', () => {
  expect(parseAppSettings({ FIREBASE_API_KEY: '', FIREBASE_APP_ID: 'app' })).toEqual({
    invalidNames: ['FIREBASE_API_KEY', 'FIREBASE_PROJECT_ID'],
  });
});

test('only password sign-in is offered by default', () => {
  expect(parseAppSettings(SETTINGS).signInMethods).toEqual(['password']);
});

test('an unknown sign-in method is named', () => {
  expect(parseAppSettings({ ...SETTINGS, SIGN_IN_METHODS: 'sms, google' })).toEqual({
    invalidNames: ['SIGN_IN_METHODS'],
  });
});
