import { getReconnectDelayMs } from './backoff';

afterEach(() => jest.restoreAllMocks());

it('doubles the delay up to 30 seconds', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);

  expect([0, 1, 2, 6, 5000].map(getReconnectDelayMs)).toEqual([500, 1000, 2000, 30_000, 30_000]);
});

it('shortens the delay at random by up to half', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);

  expect(getReconnectDelayMs(2)).toBe(1000);
});
