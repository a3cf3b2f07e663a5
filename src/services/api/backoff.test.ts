import {getBackoffDelayMs} from './backoff';

afterEach(() => jest.restoreAllMocks());

it('shortens the delay at random, by up to half', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  expect(getBackoffDelayMs(2)).toBe(3000);
});

it('never exceeds one minute', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  expect(getBackoffDelayMs(5000)).toBe(60_000);
});
