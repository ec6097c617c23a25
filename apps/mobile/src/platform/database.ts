import type { Sql } from '@devotional/client';
import { openDatabaseAsync } from 'expo-sqlite';

export async function openDatabase(): Promise<Sql> {
  const database = await openDatabaseAsync('devotional.db');
  return {
    exec: (script) => database.execAsync(script),
    run: async (statement, values) => void (await database.runAsync(statement, values)),
    all: (statement, values) => database.getAllAsync(statement, values),
  };
}
