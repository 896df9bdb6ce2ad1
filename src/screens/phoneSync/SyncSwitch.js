import { Button, Card, Notice, useAction, useConfirm } from '../../components/index.js';
import { SwitchRow } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useDevice } from '../../lib/device.js';
import { MAX_COPIES } from '../../phoneSync/createPhoneSync.js';
import { usePhoneSync, usePhoneSyncState } from '../../queries/phoneSync.js';
import { useMe } from '../../queries/session.js';
import { askToRemove } from './removal.js';

const SOLVED_IN_SETTINGS = ['denied', 'limited'];

/** `name` is `calendar` or `contacts`. */
export default function SyncSwitch({ name }) {
  const { t } = useWords();
  const { links } = useDevice();
  const me = useMe();
  const confirm = useConfirm();
  const sync = usePhoneSync();
  const { on, problem } = usePhoneSyncState(name);
  const [openSettings] = useAction(links.openSettings);
  const [flip, busy] = useAction((wanted) =>
    wanted ? sync.turnOn(name, me) : sync.turnOff(me, () => askToRemove({ confirm, t }), [name]),
  );

  return (
    <Card>
      <SwitchRow
        label={t(`phoneSync.${name}.label`)}
        hint={t(`phoneSync.${name}.hint`)}
        value={on}
        disabled={busy}
        onChange={flip}
      />
      {problem ? (
        <Notice
          tone={on ? 'orange' : 'red'}
          text={t([`phoneSync.${name}.${problem}`, `phoneSync.${problem}`], { max: MAX_COPIES })}
        >
          {SOLVED_IN_SETTINGS.includes(problem) ? (
            <Button small kind="outline" tone="red" title={t('common.openSettings')} onPress={openSettings} />
          ) : null}
        </Notice>
      ) : null}
    </Card>
  );
}
