import type { Shop, SignedIn } from '@warraq/domain/shop';

import type { TokenStore } from '../device/device';
import type { Disk } from '../stores/disk';

export interface SavedAccount {
  account: SignedIn | null;
  /** Never rejects. */
  save: (account: SignedIn | null) => Promise<void>;
}

/** The token is in the phone's secure store, and its shop beside the cache. */
export async function loadSavedAccount(disk: Disk, tokenStore: TokenStore): Promise<SavedAccount> {
  const [table, token] = await Promise.all([
    disk.openTable<Shop>('session', 1),
    tokenStore.read().catch(() => null),
  ]);
  const shop = table.rows.get('shop');
  let saving = Promise.resolve();

  async function write(account: SignedIn | null): Promise<void> {
    // In this order, a token is never on disk beside another account's shop.
    await tokenStore.clear().finally(() => table.save([]));
    if (!account) return;
    await table.save([['shop', account.shop]]);
    await tokenStore.save(account.token);
  }

  function save(account: SignedIn | null): Promise<void> {
    saving = saving.then(() => write(account)).catch(() => disk.problem.setState('write_failed'));
    return saving;
  }

  // iOS keeps the secure store when the app is removed and installed again.
  if (token && !shop) await save(null);
  return { account: token && shop ? { token, shop } : null, save };
}
