import { useState } from 'react';
import { FAULTS } from '../memory/faults.js';
import PhoneBooks from './PhoneBooks.js';
import { useSwitch } from './switches.js';

function DailyJobButton() {
  const [outcome, setOutcome] = useState('');
  async function run() {
    setOutcome(': running');
    const { ok } = await fetch('/dev/daily', { method: 'POST' });
    setOutcome(ok ? ': done' : ': failed');
  }
  return <button onClick={run}>Run the daily job{outcome}</button>;
}

export default function Panel() {
  const [airplane, setAirplane] = useSwitch('airplane');
  const [fault, setFault] = useSwitch('fault');
  const [opened] = useSwitch('opened');

  return (
    <aside>
      <h1>Development panel</h1>
      <label>
        Airplane mode
        <input
          type="checkbox"
          checked={Boolean(airplane)}
          onChange={({ target }) => setAirplane(target.checked ? 'on' : '')}
        />
      </label>
      <label>
        Answers
        <select value={fault} onChange={({ target }) => setFault(target.value)}>
          <option value="">Normal</option>
          {Object.entries(FAULTS).map(([name, { label }]) => (
            <option key={name} value={name}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <PhoneBooks />
      <DailyJobButton />
      <a href="/mailbox" target="_blank">
        Open the mailbox
      </a>
      <a href="/stand-ins" target="_blank">
        See the other stand-ins
      </a>
      {opened ? <small>The phone last opened {opened}</small> : null}
    </aside>
  );
}
