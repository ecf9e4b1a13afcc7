import type { Database } from '../../db/database.js';
import type { UserCaller } from '../auth/authenticateUser.js';
import { getHistoryPage } from './history.js';
import { listWallets } from './readWallets.js';
import type { CurrencyTransaction, Wallet } from './schemas.js';

export async function exportWalletsData(
  database: Database,
  caller: UserCaller,
): Promise<{ wallets: (Wallet & { transactions: CurrencyTransaction[] })[] }> {
  const wholeHistory = { limit: Number.MAX_SAFE_INTEGER };
  const wallets = [];
  for (const wallet of await listWallets(database, caller)) {
    const { items } = await getHistoryPage(database, caller, wallet.memberId, wholeHistory);
    wallets.push({ ...wallet, transactions: items });
  }
  return { wallets };
}
