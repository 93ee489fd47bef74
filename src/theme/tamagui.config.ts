import { createFont, createTamagui, createTokens } from 'tamagui';

import { fontFamilies, radius, size, space, themeColors, typeScale } from './tokens';

// Each weight is its own family: a bundled font file holds one weight.
const createWeightFont = (family: string) =>
  createFont({ family, size: { true: typeScale.body.fontSize } });

export const tamaguiConfig = createTamagui({
  tokens: createTokens({
    // Tamagui requires a `true` key as the default of these two scales.
    size: { ...size, true: size.touch },
    space: { ...space, true: space.lg },
    radius,
    zIndex: { true: 0 },
  }),
  themes: themeColors,
  fonts: {
    regular: createWeightFont(fontFamilies.regular),
    medium: createWeightFont(fontFamilies.medium),
    semibold: createWeightFont(fontFamilies.semibold),
    bold: createWeightFont(fontFamilies.bold),
  },
  settings: { defaultFont: 'regular', styleCompat: 'react-native', defaultPosition: 'relative' },
});

type AppTamaguiConfig = typeof tamaguiConfig;

declare module 'tamagui' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
  interface TamaguiCustomConfig extends AppTamaguiConfig {}
}
