import { TextField } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';

function LoginFields({ account, required, labels = {} }) {
  const { t } = useWords();
  return (
    <>
      <TextField name="username" kind="verbatim" autoComplete="off" label={labels.username} required={required} />
      <TextField
        name="password"
        kind="password"
        autoComplete="off"
        label={labels.password}
        required={account ? false : required}
        hint={account?.hasPassword ? t('form.passwordKept') : undefined}
      />
    </>
  );
}

export function ServerFields({ account, url }) {
  const { t } = useWords();
  return (
    <>
      <TextField
        name="url"
        kind="url"
        required
        placeholder="sftp://…"
        hint={t(/^ftp:/i.test(url) ? 'portals.plainFtp' : 'portals.urlHint')}
      />
      <LoginFields account={account} />
      <TextField name="fileName" kind="verbatim" placeholder={account?.file} hint={t('portals.fileNameHint')} />
    </>
  );
}

export function ApiFields({ account, format }) {
  const { t } = useWords();
  const labels =
    format.code === 'aviv' ? { username: t('portals.clientId'), password: t('portals.clientSecret') } : undefined;
  return (
    <>
      <LoginFields required account={account} labels={labels} />
      <TextField name="url" kind="url" required label={t('portals.apiUrl')} hint={t('portals.apiUrlHint')} />
      <TextField name="signInUrl" kind="url" required />
    </>
  );
}
