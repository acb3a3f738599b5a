import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { faIR } from 'date-fns/locale/fa-IR';
import { fr } from 'date-fns/locale/fr';
import { ru } from 'date-fns/locale/ru';
import { tr } from 'date-fns/locale/tr';

import {
  getLocalizedName,
  isRightToLeft,
  type Language,
  type LocalizedNames,
} from '../domain/language';
import { NO_BLOCK } from '../domain/parcelId';
import type { ParcelNumber } from '../domain/plan';
import { i18n } from './i18n';

const DATE_LOCALES = { tr, en: enGB, ar, de, es, fa: faIR, fr, ru };
const RIGHT_TO_LEFT_MARK = '\u200f';
const SMALLEST_PERCENT = 0.1;

function createFormatters(language: Language) {
  const t = i18n.getFixedT(language);
  const createNumberFormatter = (options: Intl.NumberFormatOptions) => {
    const numberFormat = new Intl.NumberFormat(language, options);
    return (value: number) => numberFormat.format(value);
  };
  const formatInteger = createNumberFormatter({ maximumFractionDigits: 0 });
  const formatTenths = createNumberFormatter({ maximumFractionDigits: 1 });
  const formatNumber = createNumberFormatter({ maximumFractionDigits: 2 });
  const formatRatioAsPercent = createNumberFormatter({
    style: 'percent',
    maximumFractionDigits: 1,
  });

  // date-fns always uses the Gregorian calendar, as Turkish deeds and plans do, and ASCII digits.
  const formatDatePattern = (date: Date, pattern: string) =>
    format(date, pattern, { locale: DATE_LOCALES[language] }).replace(/[0-9]/g, (digit) =>
      formatInteger(Number(digit)),
    );

  return {
    language,
    t,
    formatInteger,
    /** Up to two decimals. */
    formatNumber,
    /** Floor area ratio and coverage: "1.50". */
    formatRatio: createNumberFormatter({ minimumFractionDigits: 2, maximumFractionDigits: 3 }),
    /** `percent` runs from 0 to 100. A share that rounds to zero shows as "<0.1%". */
    formatPercent: (percent: number) =>
      percent < SMALLEST_PERCENT / 2
        ? `<${formatRatioAsPercent(SMALLEST_PERCENT / 100)}`
        : formatRatioAsPercent(percent / 100),
    /** A recorded area, with the decimals that the deed has. */
    formatArea: (areaM2: number) => t('common.units.squareMetres', { value: formatNumber(areaM2) }),
    /** A computed or estimated area, in whole square metres. */
    formatRoundedArea: (areaM2: number) =>
      t('common.units.squareMetres', {
        value: (areaM2 < 10 ? formatTenths : formatInteger)(areaM2),
      }),
    /** A height or setback from the plan. */
    formatLength: (lengthM: number) => t('common.units.metres', { value: formatNumber(lengthM) }),
    /** Drawings are laid out left to right, so the label carries its own direction. */
    formatEdgeLength: (lengthM: number) =>
      (isRightToLeft(language) ? RIGHT_TO_LEFT_MARK : '') +
      t('common.units.metres', { value: formatTenths(lengthM) }),
    formatDistance: (distanceM: number) =>
      Math.round(distanceM) < 1000
        ? t('common.units.metres', { value: formatInteger(distanceM) })
        : t('common.units.kilometres', { value: formatTenths(distanceM / 1000) }),
    formatPrice: (priceTry: number) => t('common.units.lira', { value: formatInteger(priceTry) }),
    formatDate: (date: Date) => formatDatePattern(date, 'PP'),
    formatTime: (date: Date) => formatDatePattern(date, 'HH:mm'),
    /** "Today", "Yesterday" or the date. */
    formatDay(date: Date, now: Date) {
      const dayCount = differenceInCalendarDays(now, date);
      if (dayCount === 0) return t('common.today');
      if (dayCount === 1) return t('common.yesterday');
      return formatDatePattern(date, date.getFullYear() === now.getFullYear() ? 'd MMM' : 'PP');
    },
    formatName: (names: LocalizedNames) => getLocalizedName(names, language),
    /** "142/7", in the ASCII digits of the deed in every language. */
    formatParcelNumber: ({ block, parcel }: Pick<ParcelNumber, 'block' | 'parcel'>) =>
      block === NO_BLOCK ? t('common.blocklessParcel', { parcel }) : `${block}/${parcel}`,
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

const formattersByLanguage = new Map<Language, Formatters>();

export function getFormatters(language: Language): Formatters {
  const formatters = formattersByLanguage.get(language) ?? createFormatters(language);
  formattersByLanguage.set(language, formatters);
  return formatters;
}
