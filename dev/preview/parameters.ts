import { z } from 'zod/v3';

const parametersSchema = z.object({
  device: z.string().default('a'),
  fontScale: z.coerce.number().min(0.5).max(4).default(1),
  /** `inner` marks the document inside the phone frame. */
  frame: z.enum(['auto', 'off', 'inner']).default('auto'),
  locale: z.string().optional(),
  now: z.coerce.date().optional(),
  platform: z.enum(['ios', 'android']).default('ios'),
  sample: z.enum(['demo', 'large']).optional(),
  sync: z.enum(['emulators', 'memory', 'off']).default('emulators'),
  systemBars: z.enum(['on', 'off']).default('off'),
  user: z.string().min(1).optional(),
});

export type PreviewParameters = Partial<Record<keyof z.infer<typeof parametersSchema>, string>>;

export const parameters = parametersSchema.parse(
  Object.fromEntries(new URLSearchParams(location.search)),
);

/** Keeps a reload from setting the clock or loading the sample data again. */
export function removeOneTimeParameters(): void {
  const url = new URL(location.href);
  url.searchParams.delete('now');
  url.searchParams.delete('sample');
  history.replaceState(null, '', url);
}

export function createPreviewUrl(changes: PreviewParameters, baseUrl = parent.location.href) {
  const url = new URL(baseUrl);
  for (const [name, value] of Object.entries(changes)) {
    url.searchParams.set(name, value);
  }
  return url.href;
}

/** Reloads the whole page, the phone frame included, with `changes` applied to its parameters. */
export function reloadPreview(changes: PreviewParameters = {}): void {
  parent.location.replace(createPreviewUrl(changes));
}
