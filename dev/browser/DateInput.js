const OVER_THE_FIELD = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  padding: 0,
  border: 0,
  opacity: 0,
  cursor: 'pointer',
};

/** The browser's own picker, laid unseen over the app's field. */
export function DateInput({ mode, value, label, onChange, children }) {
  return (
    <div style={{ position: 'relative' }}>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value ?? ''}
        style={OVER_THE_FIELD}
        onClick={({ target }) => target.showPicker()}
        onChange={({ target }) => target.value && onChange(target.value)}
      />
    </div>
  );
}
