import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Button } from '#components/Button';
import { AttachSheet } from '#components/files/AttachSheet';
import { FileSheet } from '#components/files/FileSheet';
import { LinkRow } from '#components/Rows';
import { SyncMark } from '#components/StatusChip';
import { useRecords } from '#hooks/useRecords';
import { useText } from '#hooks/useText';
import { saveChanges } from '#services/account';
import { deletion } from '#services/account/changes';
import { fileQuery, saveWithFile } from '#services/account/recordFiles';
import { confirm } from '#services/feedback';

const LONGEST_NAME = 80;

/** A PDF's name tells which ticket it is. A picture's is made up when it is shrunk. */
const nameOf = ({ name }) => (/\.pdf$/i.test(name) ? [...name.slice(0, -4)].slice(0, LONGEST_NAME).join('') : null);

function Ticket({ ticket }) {
  const t = useText();
  const [open, setOpen] = useState(false);
  const kept = Boolean(useQuery(fileQuery('tickets', ticket)).data);
  const title = ticket.name || t('bookings.ticket.untitled');

  async function remove() {
    setOpen(false);
    if (await confirm({ title: t('bookings.ticket.deleteTitle'), action: t('common.delete'), danger: true }))
      await saveChanges(deletion('tickets', ticket.id));
  }
  const actions = (
    <Button small kind="danger" icon="trash-can-outline" onPress={remove}>
      {t('common.delete')}
    </Button>
  );
  return (
    <>
      <LinkRow
        icon="ticket-confirmation-outline"
        tone={kept ? 'success' : 'neutral'}
        title={title}
        hint={t(kept ? 'bookings.ticket.kept' : 'bookings.ticket.notKept')}
        onPress={() => setOpen(true)}
      />
      {ticket.refused && <SyncMark record={ticket} />}
      {open && (
        <FileSheet
          collection="tickets"
          record={ticket}
          title={title}
          actions={actions}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** A trip's tickets that `belong` here, and a button to attach one to `bookingId`. */
export function Tickets({ tripId, bookingId, belong = (ticket) => ticket.booking_id === bookingId }) {
  const t = useText();
  const [attaching, setAttaching] = useState(false);
  const tickets = useRecords('tickets').items.filter((ticket) => ticket.trip_id === tripId && belong(ticket));
  const attach = (picked) =>
    saveWithFile(
      'tickets',
      { trip_id: tripId, name: nameOf(picked), ...(bookingId && { booking_id: bookingId }) },
      picked,
    );
  return (
    <>
      {tickets.map((ticket) => (
        <Ticket key={ticket.id} ticket={ticket} />
      ))}
      <Button small kind="text" icon="paperclip" onPress={() => setAttaching(true)}>
        {t('bookings.ticket.attach')}
      </Button>
      {attaching && (
        <AttachSheet title={t('bookings.ticket.attach')} onPick={attach} onClose={() => setAttaching(false)} />
      )}
    </>
  );
}
