import { TextField } from '../../forms/index.js';
import DuplicateWarning from './DuplicateWarning.js';

export default function IdentityFields({ form, contact, onUseExisting }) {
  const [name, phone, email] = form.watch(['name', 'phone', 'email']);
  return (
    <>
      <TextField name="name" kind="name" required />
      <TextField name="phone" kind="phone" />
      <TextField name="email" kind="email" />
      <DuplicateWarning typed={{ name, phone, email }} contact={contact} onUseExisting={onUseExisting} />
      <TextField name="postalAddress" multiline />
    </>
  );
}
