/** A clock that moves only when it is set or advanced. */
type FakeClock = {
  getCurrentTime(): Date;
  setTime(time: Date | string): void;
  advanceTime(durationMs: number): void;
};

const INITIAL_TIME = '2027-01-15T12:00:00.000Z';

export function createFakeClock(): FakeClock {
  let timeMs = Date.parse(INITIAL_TIME);
  return {
    getCurrentTime: () => new Date(timeMs),
    setTime(time) {
      timeMs = new Date(time).getTime();
    },
    advanceTime(durationMs) {
      timeMs += durationMs;
    },
  };
}
