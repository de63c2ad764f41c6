import { awaitsApproval } from '@warraq/domain/shop';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useSession } from '../hooks/useSession';
import { useShop } from '../hooks/useShop';

export default function Start(): ReactNode {
  const { signedIn } = useSession();
  return signedIn ? <FirstTab /> : <Redirect href="/welcome" />;
}

/** A shop that awaits approval has no orders yet, and a menu to build. */
function FirstTab(): ReactNode {
  const shop = useShop();
  return <Redirect href={awaitsApproval(shop) ? '/menu' : '/orders'} />;
}
