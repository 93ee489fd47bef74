import type { MenuItem } from '@/domain/menu/menu';

/** Builds a stored item whose id is its name. Each variant's and extra's id is its label. */
export function buildMenuItem(
  name: string,
  { variants = [], extras = [], ...fields } = {},
): MenuItem {
  const buildOption = (option) => ({
    id: option.label,
    priceCents: 100,
    weeklyVolume: 0,
    ...option,
  });
  return {
    id: name,
    name,
    category: '',
    description: null,
    sku: null,
    priceCents: 100,
    weeklyVolume: 0,
    variants: variants.map((variant) => buildOption({ sku: null, ...variant })),
    extras: extras.map(buildOption),
    ...fields,
  };
}
