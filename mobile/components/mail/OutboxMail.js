import { formatDateTime } from '@lotwarden/rules/time.js';
import { useState } from 'react';
import { useTimeZone } from '../../hooks/useTimeZone';
import { useOutboxMailInfiniteQuery } from '../../store/mail';
import Banner from '../Banner';
import DataList from '../DataList';
import DetailRow from '../DetailRow';
import Dialog from '../Dialog';
import Text from '../Text';

export default function OutboxMail({ header }) {
  const timeZone = useTimeZone();
  const query = useOutboxMailInfiniteQuery({});
  const [open, setOpen] = useState(null);
  const when = (mail) => formatDateTime(mail.created_at, timeZone);
  return (
    <>
      <DataList
        query={query}
        row={(mail) => ({ icon: 'mail-outline', title: mail.subject, subtitle: `To ${mail.recipient}\n${when(mail)}` })}
        onPress={setOpen}
        header={
          <>
            {header}
            <Banner title="Trial server" message="No mail server is set, so email stays here and reaches nobody." />
          </>
        }
        empty={{ icon: 'mail-outline', title: 'No email yet', message: 'Invite a colleague or review a dispute.' }}
      />
      {open ? (
        <Dialog title={open.subject} onClose={() => setOpen(null)}>
          <DetailRow label="To" value={open.recipient} />
          <DetailRow label="Date" value={when(open)} />
          <Text selectable>{open.text}</Text>
        </Dialog>
      ) : null}
    </>
  );
}
