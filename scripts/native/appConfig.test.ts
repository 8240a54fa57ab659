import createConfig from '../../app.config';

function setEnvironment(nodeEnvironment, apiUrl) {
  Object.assign(process.env, { NODE_ENV: nodeEnvironment, EXPO_PUBLIC_API_URL: apiUrl });
}

afterEach(() => {
  setEnvironment('test', '');
});

it.each(['', 'http://api.example.com', 'api.example.com', 'https://'])(
  'rejects a release bundle with the API URL "%s"',
  (apiUrl) => {
    setEnvironment('production', apiUrl);

    expect(createConfig).toThrow('requires EXPO_PUBLIC_API_URL to be an https:// URL');
  },
);

it('accepts a release bundle with an HTTPS API URL', () => {
  setEnvironment('production', 'https://api.example.com');

  expect(createConfig).not.toThrow();
});

it('accepts a development bundle without an API URL', () => {
  setEnvironment('development', '');

  expect(createConfig).not.toThrow();
});
