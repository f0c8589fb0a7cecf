import { problemOf } from '../src/domain/refusal';

const COULD_NOT_RUN = 2;

/** Gives a command its arguments and the folder that it was typed in, which npm moves away from. */
export function runCommand(main: (values: string[], folder: string) => Promise<void>): void {
  main(process.argv.slice(2), process.env.INIT_CWD ?? '.').catch((error: unknown) => {
    console.error(problemOf(error, '').detail);
    process.exit(COULD_NOT_RUN);
  });
}
