/** The table of which event starts which work, from each feature's `{name, on, when, run}`. */
export function createReactionTable(reactions) {
  return {
    startedBy: (event) =>
      reactions.filter(({ on, when }) => on.includes(event.kind) && (when?.(event) ?? true)).map(({ name }) => name),
    named: (name) => reactions.find((reaction) => reaction.name === name),
  };
}
