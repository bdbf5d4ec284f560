import { FUNCTIONS_REGION, decodeInstants } from '@tallybay/domain';

import { connectServer } from '../../dev/emulators/connect-server';
import { LOOPBACK_HOST, PROJECT_ID } from '../../dev/emulators/settings';

export const TEST_PASSWORD = 'test-password';
export const emulatorPorts = JSON.parse(process.env.TEST_EMULATOR_PORTS);
export const sentMessages = [];
export const { db, auth, createCaller } = connectServer(emulatorPorts, {
  send: async (message) => void sentMessages.push(message),
});

export async function readDocument(team, path) {
  const data = (await db.doc(`teams/${team.id}/${path}`).get()).data();
  return data && decodeInstants(data);
}

export async function listDocuments(team, collection, sortField?) {
  const snapshot = await db.collection(`teams/${team.id}/${collection}`).get();
  const records = snapshot.docs.map((document) => decodeInstants(document.data()));
  return sortField ? records.sort((left, right) => left[sortField] - right[sortField]) : records;
}

export async function listActivity(team, kind) {
  return (await listDocuments(team, 'activity')).filter((event) => event.kind === kind);
}

/** Returns every document of a team, by path. */
export async function dumpTeam(team) {
  const teamRef = db.doc(`teams/${team.id}`);
  const teamQueries = [
    ...(await teamRef.listCollections()),
    db.collection('invites').where('teamId', '==', team.id),
    db.collection('memberships').where('teamId', '==', team.id),
  ];
  const snapshots = await Promise.all(teamQueries.map((query) => query.get()));
  const documents = [await teamRef.get(), ...snapshots.flatMap((snapshot) => snapshot.docs)];
  return Object.fromEntries(
    documents
      .filter((document) => document.exists)
      .map((document) => [document.ref.path, document.data()]),
  );
}

async function postJson(url, body, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

const AUTH_EMULATOR_URL = `http://${LOOPBACK_HOST}:${emulatorPorts.auth}`;

export async function fetchIdToken({ email }) {
  const url = `${AUTH_EMULATOR_URL}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=emulator`;
  return (await postJson(url, { email, password: TEST_PASSWORD, returnSecureToken: true })).idToken;
}

/** Calls the Functions emulator, and returns the protocol's `{ result }` or `{ error }`. */
export function callOverHttp(name, data, idToken?) {
  const url = `http://${LOOPBACK_HOST}:${emulatorPorts.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/${name}`;
  return postJson(url, { data }, idToken ? { Authorization: `Bearer ${idToken}` } : {});
}
