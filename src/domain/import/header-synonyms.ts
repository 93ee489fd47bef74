import { normalizeSearchText } from '../text';

export type ImportField =
  | 'name'
  | 'price'
  | 'category'
  | 'variant'
  | 'sizePrices'
  | 'extra'
  | 'extraPrice'
  | 'isExtra'
  | 'description'
  | 'sku'
  | 'weeklyVolume';

/** Each field's headers, best first. Case, accents, spaces and punctuation do not count. */
const SYNONYMS_BY_FIELD: Record<ImportField, string> = {
  name: `item name, product name, name, menu item, menu item name, dish name, dish, title,
    product title, item title, item, product, items, products, food item, food name, drink name,
    drink, beverage, food, display name, nom, nom du produit, nom de l’article, produit, article,
    désignation, libellé, plat, artikelname, produktname, artikelbezeichnung, bezeichnung, artikel,
    produkt, gericht, nombre, nombre del producto, nombre del artículo, producto, artículo, plato,
    nome, nome do produto, nome prodotto, nome articolo, produto, artigo, prato, prodotto, articolo,
    piatto`,
  price: `price, variant price, sell price, selling price, sales price, retail price, menu price,
    item price, product price, sale price inc tax, unit price, default price, base price,
    regular price, current price, standard price, dine in price, eat in price, list price, price 1,
    new price, prices, sell, rrp, prix, prix de vente, prix unitaire, tarif, preis, verkaufspreis,
    einzelpreis, bruttopreis, precio, precio de venta, pvp, preço, preço de venda, valor, prezzo,
    prezzo di vendita`,
  category: `reporting category, category, category name, categories, category names,
    menu category, item category, section, menu section, group, group name, menu group,
    product group, item group, department, course, product type, type, product category,
    category id, catégorie, famille, rubrique, kategorie, warengruppe, categoría, sección, familia,
    grupo, tipo`,
  variant: `variant, variant name, variation name, variation, variations, variants, size, sizes,
    size name, portion, portion size, serving size, option, option 1 value, option value 1,
    variant option one value, option 1, variante, taille, größe, tamaño, tamanho, formato`,
  sizePrices: `small, regular, medium, large, extra small, extra large, sml, reg, med, lrg, lge,
    s, m, l, xl, cup, mug, glass, carafe, bottle, pot, middy, schooner, pint, jug, half, full,
    family, petit, moyen, grand, klein, mittel, groß, pequeño, mediano, médio, grande, piccolo`,
  extra: `extra, extra name, add-on, add-on name, modifier, modifier name, extras, add-ons`,
  extraPrice: `extra price, extras price, add-on price, modifier price, extra charge`,
  isExtra: `is extra, is modifier, is add-on, extra flag`,
  description: `description, item description, product description, short description, body,
    details, desc, ingredients, beschreibung, zutaten, descripción, descrição, descrizione`,
  sku: `sku, variant sku, item sku, product sku, sku code, plu, plu code, plu number, item code,
    product code, code, item number, barcode, référence, artikelnummer, código, codice`,
  weeklyVolume: `weekly volume, volume per week, weekly units, weekly units sold, weekly quantity,
    weekly qty, sold per week, sold a week, units per week, units sold per week, qty per week,
    quantity per week`,
};

/** The second and third option of a variant, which join the first in its label. */
const FURTHER_OPTION_KEY =
  /^(?:option[23](?:value)?|optionvalue[23]|variantoption(?:two|three)value)$/;
const FIRST_OPTION_KEY = /^(?:option1(?:value)?|optionvalue1|variantoptiononevalue)$/;

/** A header with one of these words holds some other amount than the price on the menu. */
const OTHER_AMOUNT_WORDS =
  /\b(?:cost|ex|exc|excl|excluding|without|before|pre|net|netto|ht|compare|sale|wholesale|cents)\b/;

const BRACKETED_TEXT = /\([^)]*\)|\[[^\]]*\]/g;
const CURRENCY_OR_TAX_SUFFIX =
  /(?:(?:in)?(?:aud|nzd|usd|cad|eur|euro|gbp|chf)|(?:inc|incl|including)(?:gst|tax|vat)|ttc|brutto|each)$/;
const PRICE_WORD = /price|preis|prix|precio|preço|prezzo/i;
const MEASURE_KEY = /^\d+(?:oz|ml|inch|cm)$/;

interface HeaderMatch {
  field: ImportField;
  /** Lower is better. */
  rank: number;
}

function createKey(header: string): string {
  return normalizeSearchText(header)
    .replace(/ß/g, 'ss')
    .replace(/[^a-z0-9]/g, '');
}

const MATCHES_BY_KEY = new Map(
  Object.entries(SYNONYMS_BY_FIELD).flatMap(([field, synonyms]) =>
    synonyms
      .split(',')
      .map((synonym, rank): [string, HeaderMatch] => [
        createKey(synonym),
        { field: field as ImportField, rank },
      ]),
  ),
);

/** A header with a qualifier ranks just below the same header without one. */
const QUALIFIER_RANK_PENALTY = 0.5;

/** `Price (Large)` and `Large price` become `Large`; a header without such words stays as it is. */
export function getSizeLabel(header: string): string {
  if (!PRICE_WORD.test(header)) return header.replace(/\s*\(?[$€£]\)?$/, '') || header;
  const label = header.replace(PRICE_WORD, '').replace(/[()[\]$€£_:]/g, ' ');
  return label.replace(/^[\s-]+|[\s-]+$/g, '') || header;
}

/** Recognises `Large`, `Large price`, `Price (Large)`, `Large (16oz)` and `12oz`. */
export function isSizeHeader(header: string): boolean {
  return [header, header.replace(BRACKETED_TEXT, '')].some((text) => {
    const key = createKey(getSizeLabel(text));
    return MATCHES_BY_KEY.get(key)?.field === 'sizePrices' || MEASURE_KEY.test(key);
  });
}

export function isFirstOptionHeader(header: string): boolean {
  return FIRST_OPTION_KEY.test(createKey(header));
}

export function isFurtherOptionHeader(header: string): boolean {
  return FURTHER_OPTION_KEY.test(createKey(header));
}

/** Finds the field that `header` names, allowing a qualifier as in `Price [Main Street]`. */
export function matchHeader(header: string): HeaderMatch | null {
  const exactMatch = MATCHES_BY_KEY.get(createKey(header));
  if (exactMatch) return exactMatch;
  if (OTHER_AMOUNT_WORDS.test(header.toLowerCase().replace(/_/g, ' '))) return null;
  if (isSizeHeader(header)) return { field: 'sizePrices', rank: 0 };
  const key = createKey(header.replace(BRACKETED_TEXT, '')).replace(CURRENCY_OR_TAX_SUFFIX, '');
  const match = MATCHES_BY_KEY.get(key);
  return match ? { ...match, rank: match.rank + QUALIFIER_RANK_PENALTY } : null;
}
