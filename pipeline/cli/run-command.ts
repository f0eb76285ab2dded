import { InputError } from '@/pipeline/input/input-error';

/** Runs `command`. Bad input prints its message without a stack trace and sets the exit code to 1. */
export async function runCommand(command: () => Promise<void> | void): Promise<void> {
  try {
    await command();
  } catch (error) {
    // Node's argument and file system errors carry a code.
    if (!(error instanceof InputError || (error instanceof Error && 'code' in error))) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
