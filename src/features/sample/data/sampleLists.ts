import type { StandardTerms } from '@route-sales/core';

/** Everything here is invented. The addresses and coordinates only give the map and directions somewhere to go. */
export const SAMPLE_COMPANY = {
  name: 'Golden Crumb Distributing',
  address: '400 Millrace Way, Boise, ID 83702',
  phone: '208-555-0100',
  email: 'office@example.com',
  taxRate: '0.06',
};

export const SAMPLE_ROUTES = ['Downtown Loop', 'Bench & Airport'] as const;
export const SAMPLE_LEVELS = { Wholesale: '-10', 'Key account': '-5', Convenience: '10' } as const;

type ItemRow = [code: string, name: string, price: string];

/** Bread is untaxed here, so that an invoice shows both kinds of line. */
export const SAMPLE_ITEMS: { category: string; taxable: boolean; items: ItemRow[] }[] = [
  {
    category: 'Bread',
    taxable: false,
    items: [
      ['GC-101', 'Country White Loaf', '2.49'],
      ['GC-102', 'Whole Wheat Loaf', '2.79'],
      ['GC-103', 'Sourdough Round', '3.95'],
      ['GC-104', 'Seeded Rye Loaf', '3.49'],
      ['GC-105', 'Burger Buns, 8 pack', '2.99'],
      ['GC-106', 'Plain Bagels, 6 pack', '3.75'],
    ],
  },
  {
    category: 'Pastries',
    taxable: true,
    items: [
      ['GC-201', 'Blueberry Muffins, 12', '14.4'],
      ['GC-202', 'Butter Croissants, 12', '16.8'],
      ['GC-203', 'Cinnamon Rolls, 6', '9.6'],
      ['GC-204', 'Glazed Donuts, 12', '10.2'],
      ['GC-205', 'Apple Hand Pies, 8', '11.2'],
    ],
  },
  {
    category: 'Chips',
    taxable: true,
    items: [
      ['GC-301', 'Sea Salt Chips, case of 24', '18.5'],
      ['GC-302', 'Barbecue Chips, case of 24', '18.5'],
      ['GC-303', 'Jalapeño Chips, case of 24', '19.25'],
      ['GC-304', 'Tortilla Chips, case of 12', '21'],
    ],
  },
  {
    category: 'Snacks',
    taxable: true,
    items: [
      ['GC-401', 'Pretzel Twists, case of 18', '15.3'],
      ['GC-402', 'Kettle Corn, case of 12', '17.4'],
      ['GC-403', 'Trail Mix, box of 16', '23.2'],
      ['GC-404', 'Oatmeal Cookies, box of 20', '13'],
      ['GC-405', 'Fudge Brownies, box of 16', '15.2'],
    ],
  },
];

export interface SampleStop {
  name: string;
  street: string;
  at: [lat: number, lng: number];
  terms: StandardTerms;
  creditLimitCents?: number;
  level?: keyof typeof SAMPLE_LEVELS;
  exempt?: boolean;
  /** The customer's own prices, by item code. */
  prices?: Record<string, string>;
}

/** The stops of each route, in order. */
// prettier-ignore
export const SAMPLE_STOPS: SampleStop[][] = [
  [
    { name: 'Lamplight Corner Market', street: '112 Alder Court', at: [43.6187, -116.2146], terms: 'cod' },
    { name: 'Copper Kettle Café', street: '48 Foundry Lane', at: [43.6166, -116.2023], terms: 'net15',
      creditLimitCents: 75_000, prices: { 'GC-201': '12.95', 'GC-202': '15' } },
    { name: 'Three Pines Grocery', street: '905 Orchard Row', at: [43.6297, -116.2035], terms: 'net30',
      creditLimitCents: 250_000, level: 'Wholesale', prices: { 'GC-101': '2.15' } },
    { name: 'Night Owl Fuel Stop', street: '2210 Ferry Road', at: [43.6221, -116.2262], terms: 'cod',
      level: 'Convenience' },
    { name: 'Riverbend School Cafeteria', street: '17 Heron Way', at: [43.6089, -116.1925], terms: 'net30',
      level: 'Key account', exempt: true },
    { name: 'Blue Door Deli', street: '331 Tanner Street', at: [43.6132, -116.2068], terms: 'net15',
      creditLimitCents: 40_000 },
  ],
  [
    { name: 'Hilltop Pantry', street: '64 Summit Terrace', at: [43.5952, -116.2139], terms: 'cod' },
    { name: 'Runway Newsstand', street: '3 Hangar Drive', at: [43.5709, -116.2221], terms: 'net15',
      creditLimitCents: 100_000, level: 'Convenience' },
    { name: 'Big Basket Foods', street: '1500 Granary Avenue', at: [43.5898, -116.2431], terms: 'net30',
      creditLimitCents: 500_000, level: 'Wholesale', prices: { 'GC-301': '15.75', 'GC-302': '15.75' } },
    { name: 'Sunny Side Diner', street: '780 Canal Street', at: [43.6041, -116.2438], terms: 'cod',
      prices: { 'GC-105': '2.6' } },
    { name: 'Lucky Lanes Snack Bar', street: '26 Quarry Road', at: [43.5831, -116.1942], terms: 'net15',
      creditLimitCents: 60_000 },
  ],
];
