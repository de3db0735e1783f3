import type {ReactNode} from 'react';
import type {SessionRecord} from '@modules/sessions';
import {BillingGuide} from './BillingGuide';

/** The collapsible guide of a session summary. A missed session has none. */
export function BillingGuidePanel({
  record,
}: {
  record: SessionRecord;
}): ReactNode {
  const {id, attendanceStatus} = record.session;
  // The key drops typed text when a group summary switches to another member.
  return (
    attendanceStatus === 'attended' && <BillingGuide key={id} record={record} />
  );
}
