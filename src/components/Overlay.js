import { createContext, useCallback, useContext, useEffect, useRef, useState } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';

const ShowContext = createContext(null);
const ShownContext = createContext(null);
const FinishContext = createContext(undefined);
let shownSoFar = 0;

/** Lets what is inside open one sheet or dialog, which can in turn open another. */
function OverlayProvider({ children }) {
  const [shown, setShown] = useState(null);
  const settleLast = useRef(null);
  const show = useCallback(
    (render) =>
      new Promise((resolve) => {
        // An overlay does not know of a keyboard that is already up, which would cover it.
        Keyboard.dismiss();
        const key = (shownSoFar += 1);
        const update = (next) => setShown((current) => (current?.key === key ? next(current) : current));
        // Whoever waits for the overlay that this one replaces must not wait for ever.
        let answer;
        settleLast.current?.();
        settleLast.current = () => resolve(answer);
        function close(result) {
          answer ??= result;
          function finish() {
            update(() => null);
            resolve(result);
          }
          // iOS freezes if a modal opens or closes while another is leaving, so the caller waits until this one has gone.
          if (Platform.OS === 'ios') update((current) => ({ finish, ...current }));
          else finish();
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
  return shown ? (
    <FinishContext key={shown.key} value={shown.finish}>
      <OverlayProvider>{shown.element}</OverlayProvider>
    </FinishContext>
  ) : null;
}

/** The window of a sheet or a dialog. `onBack` answers Android's back button. */
export function OverlayModal({ label, onBack, children }) {
  const finish = useContext(FinishContext);
  // A modal that is unmounted while it leaves never reports its dismissal.
  useEffect(() => finish, [finish]);
  return (
    <Modal
      visible={!finish}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onBack}
      onDismiss={finish}
    >
      {children}
    </Modal>
  );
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
