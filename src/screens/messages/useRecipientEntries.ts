import { useMemo } from 'react';

import type { Member, MessageRecipient } from '@/api/schema';
import { useMembers, useMembersById } from '@/hooks/useMembers';

export interface RecipientEntry extends MessageRecipient {
  athlete: Member;
  /** Set when a guardian read or voted on the athlete's behalf. */
  readerName?: string;
  voterName?: string;
}

/** Returns `recipients` with their names, sorted by the athlete's name. */
export function useRecipientEntries(recipients: MessageRecipient[]): RecipientEntry[] {
  const members = useMembers();
  const membersById = useMembersById();
  return useMemo(() => {
    const recipientsById = new Map(recipients.map((recipient) => [recipient.athleteId, recipient]));
    return members.flatMap((athlete) => {
      const recipient = recipientsById.get(athlete.id);
      if (!recipient) return [];
      const [readerName, voterName] = [recipient.readerId, recipient.voterId].map((actorId) =>
        actorId === athlete.id ? undefined : membersById.get(actorId ?? '')?.name,
      );
      return [{ ...recipient, athlete, readerName, voterName }];
    });
  }, [recipients, members, membersById]);
}
