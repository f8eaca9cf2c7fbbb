/** The outcomes that each stand-in can have. The first is the default. */
export const STAND_IN_OPTIONS = {
  mail: ['sent', 'cancelled', 'unconfirmed', 'unavailable'],
  sharing: ['available', 'unavailable'],
  permission: ['requestable', 'granted', 'blocked'],
  database: ['works', 'failsToWrite', 'failsToOpen'],
  timePicker: ['works', 'failsToRender'],
} as const;

export type StandInName = keyof typeof STAND_IN_OPTIONS;
type Choice<Name extends StandInName> = (typeof STAND_IN_OPTIONS)[Name][number];

export function getChoice<Name extends StandInName>(name: Name): Choice<Name> {
  return (localStorage.getItem(name) ?? STAND_IN_OPTIONS[name][0]) as Choice<Name>;
}

export function setChoice(name: StandInName, choice: string): void {
  localStorage.setItem(name, choice);
}
