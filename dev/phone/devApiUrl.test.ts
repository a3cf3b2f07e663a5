import {getDevApiUrl} from './devApiUrl';

it.each([
  [
    'a simulator',
    'http://localhost:8081/dev/phone/index.bundle?platform=ios',
    'http://localhost:8000',
  ],
  [
    'an emulator',
    'http://10.0.2.2:8081/dev/phone/index.bundle?platform=android',
    'http://10.0.2.2:8000',
  ],
  [
    'a phone on Wi-Fi',
    'http://192.168.1.20:8081/dev/phone/index.bundle',
    'http://192.168.1.20:8000',
  ],
  [
    'an embedded bundle',
    'file:///var/Tallyjar.app/main.jsbundle',
    'http://localhost:8000',
  ],
])('derives the API URL for %s', (_device, bundleUrl, expectedUrl) => {
  expect(getDevApiUrl(bundleUrl)).toBe(expectedUrl);
});
