import { type } from 'arktype';

/** How the stand-ins behave. The first choice of each is its default. */
export const switchTable = {
  access: { label: 'Photo access', choices: ['undetermined', 'full', 'limited', 'denied'] },
  saving: { label: 'Saving to the library', choices: ['allowed', 'denied'] },
  cloud: {
    label: 'Cloud',
    choices: ['working', 'signed out', 'slow', 'failing', 'not downloaded'],
  },
  memory: { label: 'Memory', choices: ['plenty', 'low'] },
  disk: { label: 'Storage', choices: ['plenty', 'full'] },
} as const;

type SwitchTable = typeof switchTable;
export type Switches = {
  readonly [Name in keyof SwitchTable]: SwitchTable[Name]['choices'][number];
};

const schema = type.raw(
  Object.fromEntries(
    Object.entries(switchTable).map(([name, { choices }]) => [
      name,
      type.enumerated(...choices).default(choices[0]),
    ]),
  ),
);

/** Fills in the defaults, and throws on a choice that the table lacks. */
export const parseSwitches = (value: unknown): Switches => schema.assert(value) as Switches;
