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

export function getMerchantCategory(
  merchantCategoryCode: string | undefined,
): Category {
  const code = Number(merchantCategoryCode);
  const range = CODE_RANGES.find(
    ([firstCode, lastCode]) => code >= firstCode && code <= lastCode,
  );
  return range?.[2] ?? 'other';
}
