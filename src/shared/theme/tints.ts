import type { Palette } from './palettes';

const TINT_OPACITY = 0.12;

/** The colours that also have a tint: an opaque, faint fill for chips, pills and banners. */
export type TintToken =
  | 'primary'
  | 'accent'
  | 'waterChange'
  | 'rootCheck'
  | 'customTask'
  | 'warning'
  | 'danger'
  | 'textSecondary';

/** Returns the red, green and blue channels (0 to 255) of a `#RRGGBB` colour. */
export function parseHexColor(color: string): [number, number, number] {
  const parseChannel = (offset: number) => parseInt(color.slice(offset, offset + 2), 16);
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

function blendColors(foreground: string, background: string, opacity: number): string {
  const backgroundChannels = parseHexColor(background);
  const channels = parseHexColor(foreground).map((channel, index) =>
    Math.round(channel * opacity + (backgroundChannels[index] ?? 0) * (1 - opacity)),
  );
  return `#${channels.map(channel => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Tints are opaque, so that their contrast does not depend on what lies behind them. */
export function createTints(palette: Palette): Record<TintToken, string> {
  const createTint = (token: TintToken) =>
    blendColors(palette[token], palette.surface, TINT_OPACITY);
  return {
    primary: createTint('primary'),
    accent: createTint('accent'),
    waterChange: createTint('waterChange'),
    rootCheck: createTint('rootCheck'),
    customTask: createTint('customTask'),
    warning: createTint('warning'),
    danger: createTint('danger'),
    textSecondary: createTint('textSecondary'),
  };
}
