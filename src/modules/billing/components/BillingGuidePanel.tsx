import type {ReactNode} from 'react';
import {isAttended, type SessionRecord} from '@modules/sessions';
import {BillingGuide} from './BillingGuide';

/** The collapsible guide of a session summary. A missed session has none. */
export function BillingGuidePanel({
  record,
}: {
  record: SessionRecord;
}): ReactNode {
  const {session} = record;
  // The key drops typed text when a group summary switches to another member.
  return (
    isAttended(session) && <BillingGuide key={session.id} record={record} />
  );
}
