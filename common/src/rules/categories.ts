import type {MerchantGroup} from '../schemas/cards';
import type {Category} from '../schemas/ledger';

type CodeRange = [firstCode: number, lastCode: number, category: Category];

// ISO 18245 merchant category codes. The first range that matches applies.
const CODE_RANGES: CodeRange[] = [
  [3000, 3999, 'travel'], // airlines, car hire and hotels with their own codes
  [4011, 4789, 'travel'], // rail, bus, taxi and other transport
  [4899, 4899, 'entertainment'], // streaming and television
  [5411, 5499, 'food'], // groceries, sweets and bakeries
  [5541, 5542, 'travel'], // fuel
  [5811, 5814, 'food'], // restaurants
  [5815, 5818, 'entertainment'], // digital media and games
  [5942, 5943, 'education'], // books and stationery
  [5945, 5945, 'entertainment'], // toys and games
  [5200, 5999, 'shopping'], // all other retail
  [7011, 7011, 'travel'], // other hotels
  [7829, 7999, 'entertainment'], // cinema, sport and amusement
  [8211, 8299, 'education'], // schools and courses
];

// The codes are those of Visa's Merchant Data Standards Manual and Mastercard's Quick Reference Booklet.
const PROHIBITED_GROUP_CODES = {
  alcohol: ['5813', '5921'],
  tobacco: ['5993'],
  gambling: ['7800', '7801', '7802', '7995', '9406'],
  adult: ['5967', '7273'],
  money_transfer: ['4829', '6050', '6051', '6540'],
};

const MERCHANT_GROUP_CODES: Record<MerchantGroup, string[]> = {
  games_and_apps: ['5816', '5817', '5818', '7993', '7994'],
  restaurants: ['5811', '5812', '5814'],
  cash_machines: ['6010', '6011'],
};

type MerchantCode = string | null | undefined;

function findGroup<Group extends string>(
  groupCodes: Record<Group, string[]>,
  code: MerchantCode,
): Group | undefined {
  return (Object.keys(groupCodes) as Group[]).find(group =>
    groupCodes[group].includes(code ?? ''),
  );
}

/** Returns the group of `code` among those that are blocked for every child. */
export function findProhibitedGroup(
  code: MerchantCode,
): keyof typeof PROHIBITED_GROUP_CODES | undefined {
  return findGroup(PROHIBITED_GROUP_CODES, code);
}

/** Returns the group of `code` among those that a parent can block. */
export function findMerchantGroup(
  code: MerchantCode,
): MerchantGroup | undefined {
  return findGroup(MERCHANT_GROUP_CODES, code);
}

export function getMerchantCategory(
  merchantCategoryCode: string | undefined,
): Category {
  if (findProhibitedGroup(merchantCategoryCode)) {
    return 'other';
  }
  const code = Number(merchantCategoryCode);
  const range = CODE_RANGES.find(
    ([firstCode, lastCode]) => code >= firstCode && code <= lastCode,
  );
  return range?.[2] ?? 'other';
}
