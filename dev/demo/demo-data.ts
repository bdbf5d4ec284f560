import type { AssignableRole, Unit } from '@tallybay/domain';

export const DEMO_PASSWORD = 'tallybay-demo';
export const DEMO_TIME_ZONE = 'Europe/Moscow';
export const DEMO_OWNER = { name: 'Owner', email: 'owner@tallybay.test' };

interface DemoMember {
  name: string;
  email: string;
  role: AssignableRole;
  canReceive: boolean;
  workDays: number[];
  startTime: string;
}

export const DEMO_MEMBERS: DemoMember[] = [
  {
    name: 'Manager',
    email: 'manager@tallybay.test',
    role: 'manager',
    canReceive: true,
    workDays: [1, 2, 3, 4, 5],
    startTime: '09:00',
  },
  {
    name: 'Receiver 1',
    email: 'receiver@tallybay.test',
    role: 'employee',
    canReceive: true,
    workDays: [1, 2, 3, 4, 5],
    startTime: '08:00',
  },
  {
    name: 'Receiver 2',
    email: 'receiver2@tallybay.test',
    role: 'employee',
    canReceive: true,
    workDays: [0, 3, 4, 5, 6],
    startTime: '07:00',
  },
  {
    name: 'Employee 1',
    email: 'employee@tallybay.test',
    role: 'employee',
    canReceive: false,
    workDays: [1, 2, 3, 4, 5],
    startTime: '09:00',
  },
  {
    name: 'Employee 2',
    email: 'employee2@tallybay.test',
    role: 'employee',
    canReceive: false,
    workDays: [0, 1, 2, 5, 6],
    startTime: '10:00',
  },
];

type DemoProduct = [name: string, unit: Unit, price: number];

export const DEMO_SUPPLIERS: { name: string; products: DemoProduct[] }[] = [
  {
    name: 'Northern Dairy',
    products: [
      ['Milk 3.2%, 1 l', 'pcs', 8990],
      ['Kefir 2.5%, 900 g', 'pcs', 9450],
      ['Butter 82.5%, 180 g', 'pcs', 21900],
      ['Hard cheese, wheel', 'kg', 78000],
      ['Cream 20%, bulk', 'l', 31050],
    ],
  },
  {
    name: 'Volga Grocery',
    products: [
      ['Buckwheat, 900 g', 'pcs', 7620],
      ['Sunflower oil, 1 l', 'pcs', 12550],
      ['Sugar, loose', 'kg', 6480],
      ['Black tea, 100 bags', 'pcs', 24900],
      ['Шоколад тёмный с фундуком', 'box', 216000],
      ['Wheat flour, 2 kg', 'pcs', 11800],
    ],
  },
  {
    name: 'Ural Packaging',
    products: [
      ['Stretch film, 500 mm', 'pcs', 54000],
      ['Packing tape, 36 rolls', 'box', 189000],
      ['Thermal labels 58×40', 'box', 342000],
      ['Work gloves, pair', 'pcs', 3500],
    ],
  },
];
