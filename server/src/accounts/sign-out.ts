import type { Context } from '../context';
import type { Session } from './sessions';

export async function signOut({ db, live }: Context, session: Session): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', session.tokenHash).execute();
  live.disconnect([session]);
}
