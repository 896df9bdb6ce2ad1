import { useSwitch } from './switches.js';

const MOMENT = { dateStyle: 'short', timeStyle: 'short' };

const BOOKS = [
  {
    name: 'calendar',
    title: 'Calendar',
    refusals: ['denied', 'hidden'],
    lineOf: ({ start, title }) => `${new Date(start).toLocaleString([], MOMENT)} ${title}`,
  },
  {
    name: 'addressBook',
    title: 'Contacts',
    refusals: ['denied', 'limited'],
    lineOf: ({ givenName, familyName, phones }) => [givenName, familyName, phones[0]?.number].join(' '),
  },
];

function Book({ name, title, refusals, lineOf }) {
  const [access, setAccess] = useSwitch(`${name}Access`);
  const entries = JSON.parse(useSwitch(name)[0] || '[]');
  return (
    <>
      <label>
        {title} access
        <select value={access} onChange={({ target }) => setAccess(target.value)}>
          <option value="">granted</option>
          {refusals.map((refusal) => (
            <option key={refusal}>{refusal}</option>
          ))}
        </select>
      </label>
      <details>
        <summary>
          {title} on the phone ({entries.length})
        </summary>
        {entries.map((entry, rank) => (
          <div key={rank}>
            <small>{lineOf(entry)}</small>
          </div>
        ))}
      </details>
    </>
  );
}

/** Grants or denies each permission, and shows what the app has copied. */
export default function PhoneBooks() {
  return BOOKS.map((book) => <Book key={book.name} {...book} />);
}
