import { requireApiUrl } from './apiUrl';

test('an HTTPS address is accepted without its closing slash', () => {
  expect(requireApiUrl(' https://api.example.com/v1/ ')).toBe('https://api.example.com/v1');
});

test.each([undefined, '', 'api.example.com', 'http://api.example.com', 'https://'])(
  'a release refuses the API address %p',
  (address) => {
    expect(() => requireApiUrl(address)).toThrow('EXPO_PUBLIC_API_URL');
  },
);
