const LEAVING = ['GO_BACK', 'POP', 'REPLACE'];

function isRepeat({ routes }, { type, source, payload }) {
  if (LEAVING.includes(type)) return Boolean(source) && !routes.some(({ key }) => key === source);
  const top = routes.at(-1);
  return type === 'PUSH' && payload.name === top.name && JSON.stringify(payload.params) === JSON.stringify(top.params);
}

/**
 * A stack's router that neither opens the screen on top again, as a double tap would, nor lets a screen that is
 * already closed close another, as its slow request would on ending.
 */
export const withoutRepeats = (router) => ({
  getStateForAction: (state, action, options) =>
    isRepeat(state, action) ? state : router.getStateForAction(state, action, options),
});
