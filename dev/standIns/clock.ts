/** A clock that starts at `startTime`, and either runs in real time or moves only when it is set. */
export function createFakeClock(startTime: Date, isRunning: boolean) {
  const getRealMs = () => (isRunning ? Date.now() : 0);
  let offsetMs = startTime.getTime() - getRealMs();

  return {
    getNow: () => new Date(getRealMs() + offsetMs),
    /** A string with no offset, such as `2027-01-12T09:00`, is local time. */
    setNow(time: Date | string) {
      offsetMs = new Date(time).getTime() - getRealMs();
    },
    advanceMinutes(minuteCount: number) {
      offsetMs += minuteCount * 60_000;
    },
  };
}
