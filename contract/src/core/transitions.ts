/** For each action on a document, the statuses that allow it. */
export type Transitions<Status extends string, Action extends string = string> = Record<
  Action,
  readonly Status[]
>;

export function allows<Status extends string, Action extends string>(
  transitions: Transitions<Status, Action>,
  status: Status,
  action: NoInfer<Action>,
): boolean {
  return transitions[action].includes(status);
}
