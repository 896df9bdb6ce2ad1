/** Gives each `{top, bottom}` block a `lane`, and the number of `lanes` in its run of overlaps, so that none hides another. */
export function withLanes(blocks) {
  const runs = [];
  for (const block of [...blocks].sort((left, right) => left.top - right.top)) {
    if (!runs.at(-1)?.ends.some((end) => end > block.top)) runs.push({ ends: [], placed: [] });
    const { ends, placed } = runs.at(-1);
    const lane = [...ends, -Infinity].findIndex((end) => end <= block.top);
    ends[lane] = block.bottom;
    placed.push({ ...block, lane });
  }
  return runs.flatMap(({ ends, placed }) => placed.map((block) => ({ ...block, lanes: ends.length })));
}
