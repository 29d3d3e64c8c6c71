import { getServerTime, synchronizeServerClock } from './server-clock';

const SERVER_DATE = 'Thu, 14 Jan 2027 12:00:00 GMT';

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-14T09:00:00Z') });
  synchronizeServerClock(SERVER_DATE);
});

test("the server's time runs on from its last response, whatever the device's clock says", () => {
  jest.advanceTimersByTime(5000);

  expect(getServerTime()).toBe(Date.parse(SERVER_DATE) + 5000);
});

test('a response that is delayed by a second does not move the clock back', () => {
  jest.advanceTimersByTime(1000);

  synchronizeServerClock(SERVER_DATE);

  expect(getServerTime()).toBe(Date.parse(SERVER_DATE) + 1000);
});
