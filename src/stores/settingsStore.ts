import { Mutex } from 'async-mutex';
import { getLocales } from 'expo-localization';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { isRightToLeft, type Language, LANGUAGES, selectLanguage } from '../domain/language';
import type { Services } from '../platform/services';
import { defineStoredValue } from '../services/storedValue';

const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  introSeen: z.boolean(),
  notificationsOn: z.boolean(),
  lastNeighbourhoodId: z.string().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const storedSettings = defineStoredValue('pafta.settings', 1, settingsSchema);

/** The direction for which the app last restarted. It prevents a restart loop. */
const storedRestartDirection = defineStoredValue('pafta.restartDirection', 1, z.boolean());

export interface SettingsState extends Settings {
  load(): Promise<void>;
  /** Saves `changes`, then applies them. Rejects and changes nothing if the write fails. */
  update(changes: Partial<Settings>): Promise<void>;
  /** Saves `language`, and restarts the app if the layout direction changes. */
  changeLanguage(language: Language): Promise<void>;
}

export function createSettingsStore({ layoutDirection }: Services): StoreApi<SettingsState> {
  const writeMutex = new Mutex();

  async function applyDirection(language: Language): Promise<void> {
    const needsRightToLeft = isRightToLeft(language);
    if (needsRightToLeft === layoutDirection.isRightToLeft) return;
    await storedRestartDirection.write(needsRightToLeft);
    await layoutDirection.restartWithDirection(needsRightToLeft);
  }

  return createStore<SettingsState>((set, get) => ({
    language: selectLanguage(getLocales().map((locale) => locale.languageCode)),
    introSeen: false,
    notificationsOn: true,
    lastNeighbourhoodId: null,

    async load() {
      set((await storedSettings.read()) ?? {});
      const { language } = get();
      const hasRestarted = (await storedRestartDirection.read()) === isRightToLeft(language);
      if (!hasRestarted) await applyDirection(language);
    },

    update: (changes) =>
      writeMutex.runExclusive(async () => {
        await storedSettings.write(settingsSchema.parse({ ...get(), ...changes }));
        set(changes);
      }),

    async changeLanguage(language) {
      await get().update({ language });
      await applyDirection(language);
    },
  }));
}
