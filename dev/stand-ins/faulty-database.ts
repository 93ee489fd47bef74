import type { SqlConnection } from '@/database/database';
import { connectExpoSqlite } from '@/services/sqlite.service';
import { getPreviewSetting } from '../preview-settings';

const FAULT_POLL_INTERVAL_MS = 50;

function throwOnFault(fault: string) {
  if (getPreviewSetting('fault') === fault) throw new Error(`Injected fault: ${fault}`);
}

async function waitWhileFault(fault: string) {
  while (getPreviewSetting('fault') === fault) {
    await new Promise((resolve) => setTimeout(resolve, FAULT_POLL_INTERVAL_MS));
  }
}

/** The real database, which the `fault` preview setting can stall or fail. */
export async function connectFaultyDatabase(): Promise<SqlConnection> {
  throwOnFault('database-open');
  const connection = await connectExpoSqlite();
  if (getPreviewSetting('fault') === 'database-newer') {
    await connection.executeScript('PRAGMA user_version = 999');
  }
  return {
    ...connection,
    async execute(sql, parameters) {
      throwOnFault('database-write');
      await connection.execute(sql, parameters);
    },
    async query(sql, parameters) {
      await waitWhileFault('database-stall');
      throwOnFault('database-read');
      return connection.query(sql, parameters);
    },
  };
}
