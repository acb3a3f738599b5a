import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

export interface StoredValue<Value> {
  /** Resolves to null if nothing is stored. Rejects on another format, so that it is never lost. */
  read(): Promise<Value | null>;
  /** Resolves once `value` is on disk. */
  write(value: Value): Promise<void>;
}

/** Defines one JSON document in AsyncStorage, stored as `{ version, state }`. */
export function defineStoredValue<Value>(
  key: string,
  version: number,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  const documentSchema = z.object({ version: z.literal(version), state: schema });
  return {
    async read() {
      const text = await AsyncStorage.getItem(key);
      return text === null ? null : documentSchema.parse(JSON.parse(text)).state;
    },
    write: (state) => AsyncStorage.setItem(key, JSON.stringify({ version, state })),
  };
}
