import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/** Flags are stored in the clear: never put patient data in one. */
type Flag = 'preferences' | 'serverAddress' | 'lock';

export async function readFlag<T>(
  flag: Flag,
  schema: z.ZodType<T>,
): Promise<T | undefined> {
  const text = await AsyncStorage.getItem(`chartwren.${flag}`);
  return text === null ? undefined : schema.safeParse(JSON.parse(text)).data;
}

export function writeFlag(flag: Flag, value: unknown): Promise<void> {
  return AsyncStorage.setItem(`chartwren.${flag}`, JSON.stringify(value));
}
