function selectSessions(database) {
  return database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id', 'userId', 'email']);
}

export function findSession(database, sessionId) {
  return selectSessions(database).where('sessions.id', '=', sessionId).executeTakeFirst();
}

export function findSessionByTokenHash(database, refreshTokenHash) {
  return selectSessions(database)
    .where('refreshTokenHash', '=', refreshTokenHash)
    .executeTakeFirst();
}

export async function insertSession(database, session) {
  await database.insertInto('sessions').values(session).execute();
}

export async function deleteSession(database, refreshTokenHash) {
  await database.deleteFrom('sessions').where('refreshTokenHash', '=', refreshTokenHash).execute();
}
