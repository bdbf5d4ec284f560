import { RefusalError, queries } from '@tallybay/domain';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { findMemberContext, type Handler, type MemberContext } from '../core/context';
import { buildQuery, getRef, getRootRef, readRecord } from '../core/database';

async function deleteDocuments(db: Firestore, refs: DocumentReference[]): Promise<void> {
  const writer = db.bulkWriter();
  await Promise.all([...refs.map((ref) => writer.delete(ref)), writer.close()]);
}

async function deleteOtherMembers(context: MemberContext): Promise<void> {
  const { db, teamId, userId, caller } = context;
  const memberships = await buildQuery(context, queries.selectTeamMemberships(teamId))
    .select()
    .get();
  const invites = await buildQuery(context, queries.selectTeamInvites(teamId)).select().get();
  const rootDocuments = [...memberships.docs.filter(({ id }) => id !== userId), ...invites.docs];
  await deleteDocuments(
    db,
    rootDocuments.map(({ ref }) => ref),
  );

  const memberRefs = await getRef(context, 'members', caller.id).parent.listDocuments();
  await deleteDocuments(
    db,
    memberRefs.filter(({ id }) => id !== caller.id),
  );
}

/** Repeats until none is left, because a request authorized earlier may still commit a record. */
async function deleteTeamRecords(db: Firestore, teamRef: DocumentReference): Promise<void> {
  const collections = (await teamRef.listCollections()).filter(({ id }) => id !== 'members');
  for (const collection of collections) await db.recursiveDelete(collection);
  if (collections.length > 0) await deleteTeamRecords(db, teamRef);
}

export const deleteTeam: Handler<'deleteTeam'> = async ({ teamId }, userContext) => {
  const { db, userId } = userContext;
  const teamRef = getRootRef(db, 'teams', teamId);
  const context = await findMemberContext(userContext);
  if (!context && !(await readRecord(db, teamRef))) return;
  if (context?.teamId !== teamId || context.caller.role !== 'owner') {
    throw new RefusalError('permission_denied', `The caller does not own team ${teamId}`);
  }

  await teamRef.update({ isDeleting: true });
  await deleteOtherMembers(context);
  await deleteTeamRecords(db, teamRef);
  // The owner's access goes last and atomically, so that an interrupted deletion can be resumed.
  await db
    .batch()
    .delete(getRef(context, 'members', context.caller.id))
    .delete(getRootRef(db, 'memberships', userId))
    .delete(teamRef)
    .commit();
};
