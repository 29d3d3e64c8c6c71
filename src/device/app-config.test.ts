import createConfig from '@/app.config';

const FIREBASE_PLUGIN = '@react-native-firebase/crashlytics';

function setEnvironment(variables: Partial<NodeJS.ProcessEnv>) {
  jest.replaceProperty(process, 'env', {
    NODE_ENV: 'development',
    GOOGLE_MAPS_ANDROID_API_KEY: 'maps-key',
    ...variables,
  });
}

afterEach(() => jest.restoreAllMocks());

test.each([undefined, '', 'http://api.example.com', 'https://', 'api.example.com'])(
  'refuses API_URL %p in a release',
  (apiUrl) => {
    setEnvironment({ NODE_ENV: 'production', API_URL: apiUrl });

    expect(createConfig).toThrow('API_URL must be an https URL');
  },
);

test('removes a trailing slash from API_URL', () => {
  setEnvironment({ NODE_ENV: 'production', API_URL: 'https://api.example.com/' });

  expect(createConfig().extra).toEqual({ apiUrl: 'https://api.example.com' });
});

test('accepts an http API_URL in development', () => {
  setEnvironment({ API_URL: 'http://127.0.0.1:8000' });

  expect(createConfig().extra).toEqual({ apiUrl: 'http://127.0.0.1:8000' });
});

test.each([undefined, ''])('refuses GOOGLE_MAPS_ANDROID_API_KEY %p in a release', (key) => {
  setEnvironment({ NODE_ENV: 'production', API_URL: 'https://api.example.com', GOOGLE_MAPS_ANDROID_API_KEY: key });

  expect(createConfig).toThrow('GOOGLE_MAPS_ANDROID_API_KEY must be set');
});

test('needs no Maps key in development', () => {
  setEnvironment({ GOOGLE_MAPS_ANDROID_API_KEY: undefined });

  expect(createConfig).not.toThrow();
});

test('passes the Maps key to the react-native-maps plugin', () => {
  setEnvironment({});

  expect(createConfig().plugins).toContainEqual(['react-native-maps', { androidGoogleMapsApiKey: 'maps-key' }]);
});

test('declares neither the microphone nor background audio', () => {
  setEnvironment({});

  expect(createConfig().plugins).toContainEqual([
    'expo-audio',
    { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
  ]);
});

test('declares the motion purpose string that App Store Connect requires', () => {
  setEnvironment({});

  expect(createConfig().plugins).toContainEqual([
    'expo-location',
    expect.objectContaining({ motionUsagePermission: expect.any(String) }),
  ]);
});

test('passes BUILD_NUMBER to both platforms', () => {
  setEnvironment({ BUILD_NUMBER: '42' });

  expect(createConfig()).toMatchObject({ ios: { buildNumber: '42' }, android: { versionCode: 42 } });
});

test.each(['', '0', '1.2', 'next'])('refuses BUILD_NUMBER %p', (buildNumber) => {
  setEnvironment({ BUILD_NUMBER: buildNumber });

  expect(createConfig).toThrow('BUILD_NUMBER must be a positive integer');
});

test('omits the Firebase plugins without service files', () => {
  setEnvironment({});

  expect(createConfig().plugins).not.toContain(FIREBASE_PLUGIN);
});

test('includes the Firebase plugins with both service files', () => {
  setEnvironment({ GOOGLE_SERVICES_JSON: 'services.json', GOOGLE_SERVICES_PLIST: 'services.plist' });

  expect(createConfig().plugins).toContain(FIREBASE_PLUGIN);
});

test('refuses one service file without the other', () => {
  setEnvironment({ GOOGLE_SERVICES_JSON: 'services.json' });

  expect(createConfig).toThrow('must be set together');
});
