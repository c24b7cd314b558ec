import { cleanText } from '@/domain/text/normalize';
import { TextFileError } from '@/domain/text/text-file-error';

export const CUE_FRAMES_PER_SECOND = 75;
const MAX_TRACK_COUNT = 99;
const MAX_CHARACTER_COUNT = 200_000;

const INDEX_PATTERN = /^\d+ (\d+) ?: ?(\d+) ?: ?(\d+)$/;
/** The last word of `FILE "disc.wav" WAVE`. */
const FILE_TYPE_PATTERN = / \w+$/;
const DATA_TRACK_PATTERN = / (mode|cdi)/i;

/** Values by upper-case command, such as TITLE, PERFORMER and REM GENRE. */
export type CueFields = Map<string, string>;

export interface CueTrack {
  trackNumber: number;
  /** The file that holds INDEX 01, without its directory. Empty if the sheet names none. */
  fileName: string;
  /** INDEX 01, in units of 1 / CUE_FRAMES_PER_SECOND. */
  startFrame: number;
  fields: CueFields;
}

export interface CueSheet {
  fields: CueFields;
  /** The audio tracks. Those of one file are in the order of their start. */
  tracks: CueTrack[];
}

interface Command {
  lineNumber: number;
  name: string;
  argument: string;
  /** From the latest FILE command. */
  fileName: string;
}

function createLineError({ lineNumber }: Command, problem: string): TextFileError {
  return new TextFileError(`Line ${lineNumber}: ${problem}`);
}

/** Rippers do not escape a quotation mark inside a value, so only the outer pair is syntax. */
function removeQuotes(value: string): string {
  return value.replace(/^["“](.*)["”]$/, '$1').trim();
}

function parseFileName(argument: string): string {
  const path = removeQuotes(argument.replace(FILE_TYPE_PATTERN, ''));
  return path.split(/[\\/]/).at(-1) ?? '';
}

function parseCommands(text: string): Command[] {
  let fileName = '';
  return text.split(/\r\n|\r|\n/).map((line, lineIndex) => {
    const words = cleanText(line).split(' ');
    const nameWordCount = words[0]?.toUpperCase() === 'REM' ? 2 : 1;
    const name = words.slice(0, nameWordCount).join(' ').toUpperCase();
    const argument = words.slice(nameWordCount).join(' ');
    if (name === 'FILE') fileName = parseFileName(argument);
    return { lineNumber: lineIndex + 1, name, argument, fileName };
  });
}

/** Returns the commands before the first TRACK, and then one section for each TRACK. */
function splitSections(commands: Command[]): Command[][] {
  const sections: Command[][] = [[]];
  for (const command of commands) {
    if (command.name === 'TRACK') sections.push([]);
    sections.at(-1)?.push(command);
  }
  return sections;
}

/** The first value wins: a later TITLE in a track's section heads the next disc. */
function collectFields(commands: Command[]): CueFields {
  const entries = commands.map(({ name, argument }) => [name, removeQuotes(argument)] as const);
  return new Map(entries.reverse());
}

function parseStartFrame(command: Command): number {
  const [, minutes = NaN, seconds = NaN, frames = NaN] =
    INDEX_PATTERN.exec(command.argument)?.map(Number) ?? [];
  const isValid = seconds < 60 && frames < CUE_FRAMES_PER_SECOND;
  if (!isValid) throw createLineError(command, 'the time isn’t minutes:seconds:frames (0–74).');
  return (minutes * 60 + seconds) * CUE_FRAMES_PER_SECOND + frames;
}

function parseTrack(
  trackCommand: Command,
  commands: Command[],
  previousTrack?: CueTrack,
): CueTrack {
  const trackNumber = Number.parseInt(trackCommand.argument, 10);
  if (Number.isNaN(trackNumber)) throw createLineError(trackCommand, 'the track has no number.');

  const [start, secondStart] = commands.filter(
    ({ name, argument }) => name === 'INDEX' && Number.parseInt(argument, 10) === 1,
  );
  if (!start) throw createLineError(trackCommand, `track ${trackNumber} has no INDEX 01.`);
  if (secondStart) throw createLineError(secondStart, `track ${trackNumber} starts twice.`);

  const { fileName } = start;
  const startFrame = parseStartFrame(start);
  if (previousTrack?.fileName === fileName && startFrame <= previousTrack.startFrame) {
    throw createLineError(start, `track ${trackNumber} doesn’t start after the track before it.`);
  }
  return { trackNumber, fileName, startFrame, fields: collectFields(commands) };
}

/** Ignores unknown commands. Throws a TextFileError if the tracks' positions are not clear. */
export function parseCueSheet(text: string): CueSheet {
  if (text.length > MAX_CHARACTER_COUNT)
    throw new TextFileError('It’s too long to be a CUE sheet.');
  const [header = [], ...trackSections] = splitSections(parseCommands(text));
  if (trackSections.length > MAX_TRACK_COUNT) {
    throw new TextFileError(`It lists more than ${MAX_TRACK_COUNT} tracks.`);
  }
  const tracks: CueTrack[] = [];
  for (const [trackCommand, ...commands] of trackSections) {
    if (!trackCommand || DATA_TRACK_PATTERN.test(trackCommand.argument)) continue;
    tracks.push(parseTrack(trackCommand, commands, tracks.at(-1)));
  }
  if (tracks.length === 0) throw new TextFileError('It lists no audio tracks.');
  return { fields: collectFields(header), tracks };
}
