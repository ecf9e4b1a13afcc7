/** Completed years between two `YYYY-MM-DD` dates. In a common year, a 29 February birthday counts from 1 March. */
export function getAgeOnDate(birthDate: string, date: string): number {
  const yearDifference = Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const isBeforeBirthday = date.slice(5) < birthDate.slice(5);
  return isBeforeBirthday ? yearDifference - 1 : yearDifference;
}
