import type { SignUp } from '@warraq/domain/accounts';
import type { OpeningHours, SignedIn } from '@warraq/domain/shop';
import { hashPasscode } from '@warraq/server/accounts/secrets';
import { startSession } from '@warraq/server/accounts/sessions';
import type { WarraqServer } from '@warraq/server/build-server';
import type { Context } from '@warraq/server/context';
import { forAnyone } from '@warraq/server/http/guard';
import { getShop } from '@warraq/server/shops/get-shop';
import { reviewShop } from '@warraq/server/shops/review-shop';

import { PASSCODE } from './world';

export interface ShopSeed {
  shop: SignUp['shop'] & { phone: string };
  hours: OpeningHours[];
  approved: boolean;
}

// Hashing is slow on purpose, so all the seeded shops share one hash.
const passcodeHash = hashPasscode(PASSCODE);

async function seedShop(context: Context, { shop, hours, approved }: ShopSeed): Promise<SignedIn> {
  const { db } = context;
  const now = context.now();
  const { id: shopId } = await db
    .insertInto('shops')
    .values({ ...shop, hours: JSON.stringify(hours), createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await db
    .insertInto('accounts')
    .values({ shopId, phone: shop.phone, passcodeHash: await passcodeHash })
    .execute();
  if (approved) await reviewShop(context, shopId, { status: 'approved' });
  return { token: await startSession(db, shopId, now), shop: await getShop(db, shopId, now) };
}

/** Adds the route that seeds a signed-in shop. Jest's tests reach their server only over HTTP. */
export async function addShopSeeding({ app, context }: WarraqServer) {
  app.post<{ Body: ShopSeed }>('/dev/seeded-shops', forAnyone, ({ body }) =>
    seedShop(context, body),
  );
}
