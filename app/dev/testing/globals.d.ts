/** Sets the process time zone until the current test ends. Defined in timeZoneEnvironment.js. */
declare function setTimeZone(name: string): void;
