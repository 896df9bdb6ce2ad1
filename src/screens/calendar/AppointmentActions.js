import { isCancelled } from '@linteau/core/agenda/appointments.js';
import { viewingSlip } from '@linteau/core/documents/viewingSlip.js';
import { Button, Row, useAction, useOverlay } from '../../components/index.js';
import { useSave } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useDevice } from '../../lib/device.js';
import { Hindrance } from '../../lib/failures.js';
import { APPOINTMENT } from '../../queries/appointments.js';
import { useProperty } from '../../queries/properties.js';
import { usePrinting } from '../../queries/usePrinting.js';
import OutcomeSheet from './OutcomeSheet.js';

export function SlipButton({ appointment, agent }) {
  const { t } = useWords();
  const { documents } = useDevice();
  const { letterhead } = usePrinting();
  const mandate = useProperty(appointment.propertyId).data?.mandate;
  const [printSlip, busy] = useAction(async () => {
    if (!appointment.contact || !appointment.property) throw new Hindrance('calendar.slipNeedsLinks');
    await documents.print(viewingSlip({ appointment, agent, mandate, ...(await letterhead()) }));
  });
  return <Button kind="outline" icon="print-outline" title={t('calendar.printSlip')} busy={busy} onPress={printSlip} />;
}

export function OutcomeButtons({ appointment }) {
  const { t } = useWords();
  const show = useOverlay();
  const save = useSave(APPOINTMENT);
  const [setOutcome, busy] = useAction((outcome) => save.edit(appointment, { outcome }));
  if (isCancelled(appointment))
    return (
      <Button
        kind="outline"
        icon="refresh"
        title={t('calendar.restore')}
        busy={busy}
        onPress={() => setOutcome(null)}
      />
    );

  return (
    <Row>
      {appointment.outcome ? null : (
        <Button
          kind="outline"
          tone="red"
          title={t('calendar.cancel')}
          busy={busy}
          onPress={() => setOutcome('cancelled')}
        />
      )}
      <Button
        grow
        kind={appointment.outcome ? 'outline' : 'solid'}
        title={t(appointment.outcome ? 'calendar.editOutcome' : 'calendar.outcomeTitle')}
        onPress={() => show((close) => <OutcomeSheet appointment={appointment} onClose={close} />)}
      />
    </Row>
  );
}
