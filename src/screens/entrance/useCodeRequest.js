import { useState } from 'react';
import { useAppForm } from '../../forms/index.js';
import { useSend } from '../../queries/useSend.js';

/** The form that has a code mailed, and once it has, the props of the CodeStep that follows. */
export function useCodeRequest({ url, schema, defaults }) {
  const send = useSend();
  const [known, setKnown] = useState(null);
  const form = useAppForm({
    schema,
    defaults,
    onSubmit: (values) => send('POST', url, values).then(() => setKnown(values)),
  });
  return { form, codeStep: known && { known, onResend: () => send('POST', url, known), onBack: () => setKnown(null) } };
}
