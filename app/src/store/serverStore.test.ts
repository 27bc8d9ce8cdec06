import { serverAddressSchema } from './serverStore';

test.each([
  [' Scribe.Example.org ', 'https://scribe.example.org'],
  [
    'HTTPS://scribe.example.org:8443/today?x=1',
    'https://scribe.example.org:8443',
  ],
  ['http://localhost:4400/', 'http://localhost:4400'],
])('reads the address %j', (typed, origin) => {
  expect(serverAddressSchema.parse(typed)).toBe(origin);
});

test.each([
  ['', /such as/],
  ['my server', /such as/],
  ['http://scribe.example.org', /https/],
  ['http://localhost.example.org', /https/],
  ['ftp://scribe.example.org', /https/],
])('refuses the address %j', (typed, message) => {
  const { error } = serverAddressSchema.safeParse(typed);
  expect(error.issues[0].message).toMatch(message);
});
