/** The ids of a table of labels, in its order. */
export function idsOf<Id extends string>(labels: Record<Id, unknown>): Id[] {
  return Object.keys(labels) as Id[];
}

export function toggled<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Drops answers about things that are no longer chosen. */
export function onlyFor<Answers extends object>(
  answers: Answers,
  chosen: readonly string[],
): Answers {
  return Object.fromEntries(
    Object.entries(answers).filter(([id]) => chosen.includes(id)),
  ) as Answers;
}
