import type { Context } from '../context';
import type { Database } from '../database/connect';
import { deliveryColumns } from '../deliveries/read-deliveries';
import { conflict, invalid, unauthorized } from '../http/errors';
import { purgeImages } from '../images/purge-images';
import { orderColumns } from '../orders/get-order';
import { moveOrders } from '../orders/move-orders';
import { purgePrintFiles, releasePrintFiles } from '../printing/purge-print-files';
import { lockShop } from '../shops/get-shop';
import { anonymiseShop } from './anonymise-shop';
import { lockPhone } from './lock-phone';
import { tryPasscode } from './try-passcode';

async function refuseWhileDelivering(trx: Database, shopId: string): Promise<void> {
  const delivery = await trx
    .selectFrom('deliveries')
    .select(deliveryColumns)
    .where('shopId', '=', shopId)
    .where('endedAt', 'is', null)
    .executeTakeFirst();
  if (delivery) throw conflict('delivery_active', 'A driver delivery is still active.', delivery);

  // Locked, so that none of them sets off between this check and its cancellation.
  const unfinished = await trx
    .selectFrom('orders')
    .select(orderColumns)
    .where('shopId', '=', shopId)
    .where('segment', '!=', 'done')
    .forNoKeyUpdate()
    .execute();
  const onItsWay = unfinished.find((order) => order.deliveryMode !== 'none');
  if (onItsWay) throw conflict('own_delivery_active', 'An order is still on its way.', onItsWay);
}

export async function deleteAccount(
  context: Context,
  shopId: string,
  passcode: string,
): Promise<void> {
  const { db, live } = context;
  const account = await db
    .selectFrom('accounts')
    .select('phone')
    .where('shopId', '=', shopId)
    .executeTakeFirst();
  if (!account) throw unauthorized();
  if (!(await tryPasscode(context, { phone: account.phone, passcode })))
    throw invalid({ passcode: 'passcode_wrong' });

  const at = context.now();
  const endedSessions = await db.transaction().execute(async (trx) => {
    await lockPhone(trx, account.phone);
    await lockShop(trx, shopId, at);
    await refuseWhileDelivering(trx, shopId);
    await moveOrders(
      trx,
      { shopId },
      { by: 'seller', to: 'rejected', at, details: { rejectReason: 'closing_soon' } },
    );
    await moveOrders(
      trx,
      { shopId },
      { by: 'platform', to: 'cancelled', at, details: { cancelledBy: 'platform' } },
    );
    await anonymiseShop(trx, shopId, at);
    await releasePrintFiles(trx, shopId, at);

    const sessions = await trx
      .selectFrom('sessions')
      .select('tokenHash')
      .where('shopId', '=', shopId)
      .execute();
    await trx.deleteFrom('accounts').where('shopId', '=', shopId).execute();
    await trx.deleteFrom('sms_codes').where('phone', '=', account.phone).execute();
    return sessions;
  });
  live.disconnect(endedSessions);

  // The account is gone either way. If the file store is away, the timed purges finish this.
  await Promise.all([purgeImages(context, shopId), purgePrintFiles(context)]).catch(
    (error: unknown) => context.log.error({ err: error }, 'files not removed yet'),
  );
}
