import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

type LoggedError = Readonly<{ type: string; code?: string; frames?: string[] }>;

/** Omits the message and other properties: drivers and parsers copy addresses and request data into them. */
function serializeError(error: NodeJS.ErrnoException): LoggedError {
  const frames = error.stack?.replace(error.message, '').match(/(?<=^ +at ).+/gm) ?? undefined;
  return { type: error.constructor.name, code: error.code, frames };
}

/** Writes JSON lines to `destination`, by default standard output. Pass an error as `{ error }`. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, base: { pid: process.pid }, serializers: { error: serializeError } }, destination);
}
