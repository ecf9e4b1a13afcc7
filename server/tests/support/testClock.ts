/** Monday 7 June 2027, 09:00 in Europe/Istanbul. */
export const START_TIME = '2027-06-07T06:00:00Z';

export function createTestClock() {
  let time = Date.parse(START_TIME);
  return {
    now: () => new Date(time),
    set(instant: string | Date) {
      time = new Date(instant).getTime();
    },
    advance({ days = 0, hours = 0, minutes = 0, seconds = 0 }) {
      time += (((days * 24 + hours) * 60 + minutes) * 60 + seconds) * 1000;
    },
  };
}
