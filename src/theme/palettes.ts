import type {ColorName} from '../types/colors';

const LIGHT_ROLES = {
  ground: '#F5F5F3',
  surface: '#FFFFFF',
  line: '#E0E0DE',
  ink: '#2F3337',
  softInk: '#62686E',
  accent: '#476C8C',
  danger: '#A84A48',
  highlight: '#F3E3A6',
};

export type Role = keyof typeof LIGHT_ROLES;

/** A muted colour: `ink` for an icon or text, `tint` for the ground behind it. */
export interface Swatch {
  ink: string;
  tint: string;
}

export interface Palette extends Record<Role, string> {
  swatches: Record<ColorName, Swatch>;
}

export const ROLES = Object.keys(LIGHT_ROLES) as Role[];

/** A role as Tailwind spells it: softInk is `text-soft-ink`. */
export const roleSlug = (role: Role) =>
  role.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);

export const PALETTES: Record<'light' | 'dark', Palette> = {
  light: {
    ...LIGHT_ROLES,
    swatches: {
      slate: {ink: '#476C8C', tint: '#E4ECF3'},
      teal: {ink: '#3A6F6F', tint: '#DFEEED'},
      sage: {ink: '#546F4B', tint: '#E6EEE1'},
      sand: {ink: '#7D662E', tint: '#F4EDD8'},
      clay: {ink: '#96573B', tint: '#F6E7DE'},
      rose: {ink: '#985064', tint: '#F6E5E9'},
      plum: {ink: '#725C8F', tint: '#ECE7F3'},
      stone: {ink: '#66655F', tint: '#EAEAE6'},
    },
  },
  dark: {
    ground: '#141618',
    surface: '#1E2124',
    line: '#33373B',
    ink: '#ECEDEE',
    softInk: '#B0B5BA',
    accent: '#8FB1CC',
    danger: '#E39A95',
    highlight: '#5A4F24',
    swatches: {
      slate: {ink: '#8FB1CC', tint: '#273440'},
      teal: {ink: '#86BAB7', tint: '#233838'},
      sage: {ink: '#A0BA94', tint: '#2C372A'},
      sand: {ink: '#CDB982', tint: '#3B3624'},
      clay: {ink: '#D8A487', tint: '#403028'},
      rose: {ink: '#D9A0AF', tint: '#3F2C33'},
      plum: {ink: '#B7A5D1', tint: '#342E41'},
      stone: {ink: '#B5B4AC', tint: '#333432'},
    },
  },
};
