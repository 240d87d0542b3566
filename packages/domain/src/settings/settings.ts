import * as z from 'zod';
import { CELL_CODES, CELL_TYPES } from '../catalog/cell-types';
import { MODES } from '../catalog/panels';
import { SCHEMA_VERSION, storedRecordSchema, timestampSchema } from '../stored-record';

const THEME_PREFERENCES = ['light', 'dark', 'system'] as const;
const HAPTIC_STRENGTHS = ['off', 'light', 'medium', 'strong'] as const;
const SOUND_MODES = ['off', 'click', 'pitch'] as const;
export const VOICE_LOCALES = ['en-US', 'es-ES', 'fr-FR', 'de-DE', 'pt-BR'] as const;

const setupTargetSchema = z.literal([100, 200, 500]).nullable();

/** Settings belong to the device, so their `ownerId` is always null. */
export const settingsSchema = storedRecordSchema.extend({
  theme: z.enum(THEME_PREFERENCES),
  haptics: z.enum(HAPTIC_STRENGTHS),
  sounds: z.enum(SOUND_MODES),
  voiceLocale: z.enum(VOICE_LOCALES),
  /** Whether the user has agreed that audio may go to the system's network recognizer. */
  allowsNetworkSpeech: z.boolean(),
  keyMap: z.record(z.string(), z.enum(CELL_CODES)),
  disclaimerAcceptedAt: timestampSchema.nullable(),
  lastSetup: z.object({
    mode: z.enum(MODES),
    bloodPanel: z.enum(['std6', 'ext12']),
    targets: z.record(z.enum(MODES), setupTargetSchema),
  }),
});

export type Settings = z.infer<typeof settingsSchema>;
export type ThemePreference = Settings['theme'];
export type HapticStrength = Settings['haptics'];
export type SoundMode = Settings['sounds'];
export type VoiceLocale = Settings['voiceLocale'];
export type KeyMap = Settings['keyMap'];
export type SetupChoices = Settings['lastSetup'];

export const DEFAULT_KEY_MAP: KeyMap = Object.fromEntries(
  CELL_CODES.map((cellCode) => [CELL_TYPES[cellCode].defaultKey, cellCode]),
);

export const DEFAULT_SETTINGS: Settings = {
  schemaVersion: SCHEMA_VERSION,
  ownerId: null,
  theme: 'system',
  haptics: 'medium',
  sounds: 'click',
  voiceLocale: 'en-US',
  allowsNetworkSpeech: false,
  keyMap: DEFAULT_KEY_MAP,
  disclaimerAcceptedAt: null,
  lastSetup: { mode: 'blood', bloodPanel: 'std6', targets: { blood: 100, marrow: 500 } },
};
