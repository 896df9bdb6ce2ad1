import { createContext, useCallback, useContext, useState } from 'react';
import { Keyboard } from 'react-native';

const ShowContext = createContext(null);
const ShownContext = createContext(null);
let shownSoFar = 0;

/** Lets what is inside open one sheet or dialog, which can in turn open another. */
export function OverlayProvider({ children }) {
  const [shown, setShown] = useState(null);
  const show = useCallback(
    (render) =>
      new Promise((resolve) => {
        // An overlay does not know of a keyboard that is already up, which would cover it.
        Keyboard.dismiss();
        const key = (shownSoFar += 1);
        function close(result) {
          setShown((current) => (current?.key === key ? null : current));
          resolve(result);
        }
        setShown({ key, element: render(close) });
      }),
    [],
  );
  return (
    <ShowContext value={show}>
      <ShownContext value={shown}>{children}</ShownContext>
    </ShowContext>
  );
}

/** Where the open overlay is drawn. A sheet puts it inside its own modal, since iOS opens one only from the topmost. */
export function OverlayOutlet() {
  const shown = useContext(ShownContext);
  return shown ? <OverlayProvider key={shown.key}>{shown.element}</OverlayProvider> : null;
}

/** A navigator's `screenLayout`: each screen opens its overlays inside its own navigation context. */
export const withOverlays = ({ children }) => (
  <OverlayProvider>
    {children}
    <OverlayOutlet />
  </OverlayProvider>
);

/** `await show((close) => <SomeSheet onClose={close} />)` gives what the sheet was closed with. */
export const useOverlay = () => useContext(ShowContext);
