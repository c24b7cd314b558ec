/** Returns a sheet whose tracks are titled "Part 1", "Part 2" and so on. Times are mm:ss:ff. */
export function createCueSheet(fileName: string, startTimes: string[]) {
  const tracks = startTimes.map(
    (time, index) => `TRACK ${index + 1} AUDIO\nTITLE "Part ${index + 1}"\nINDEX 01 ${time}`,
  );
  return [`FILE "${fileName}" WAVE`, ...tracks].join('\n');
}
