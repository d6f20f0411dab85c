/** Sets the device's time zone until the end of the test. For the `node` project only. */
export function setTimeZone(timeZone) {
  globalThis.setProcessTimeZone(timeZone);
}
