export interface LandscapePalette {
  /** Top, middle and horizon. */
  sky: readonly [string, string, string];
  mountains: string;
  /** Far, middle and near. */
  hills: readonly [string, string, string];
  foliage: string;
  water: string;
  hasStars?: boolean;
  isSnowy?: boolean;
}

export const landscapePalettes = {
  day: {
    sky: ['#9CCBE8', '#D9ECEA', '#FCEFD2'],
    mountains: '#A9C7BE',
    hills: ['#B9CD95', '#9CBA80', '#86A970'],
    foliage: '#557F58',
    water: '#7FBAD8',
  },
  autumn: {
    sky: ['#F2B98C', '#F9DDB4', '#FCEFD2'],
    mountains: '#DDB092',
    hills: ['#DDBF8B', '#CDAE6A', '#B99A58'],
    foliage: '#96703A',
    water: '#8FB4BE',
  },
  dawn: {
    sky: ['#8F9BD0', '#F3BDB4', '#FDE6B8'],
    mountains: '#B79BB8',
    hills: ['#A9B592', '#8BA87C', '#74966A'],
    foliage: '#4A7052',
    water: '#9DB4D8',
  },
  dusk: {
    sky: ['#343A6C', '#8A6698', '#F3AE8A'],
    mountains: '#7A6A9C',
    hills: ['#62688F', '#55806A', '#476F58'],
    foliage: '#2F5244',
    water: '#7478B0',
    hasStars: true,
  },
  night: {
    sky: ['#1F2547', '#363F7A', '#5C68A4'],
    mountains: '#3C4780',
    hills: ['#38527A', '#34586A', '#2C4C5A'],
    foliage: '#1F3A46',
    water: '#3F5C9E',
    hasStars: true,
  },
  snowyDay: {
    sky: ['#8FA6C6', '#BFCDE0', '#E9E6EA'],
    mountains: '#A3B2CE',
    hills: ['#D0DAEC', '#E2E9F5', '#F1F5FB'],
    foliage: '#6A8A8E',
    water: '#B4D3EA',
    isSnowy: true,
  },
  snowyDawn: {
    sky: ['#93B4DC', '#F6D0C4', '#FDE9BC'],
    mountains: '#C5B4CE',
    hills: ['#E4DCEA', '#F0EAF2', '#FBF6F6'],
    foliage: '#6A8A8E',
    water: '#B4D3EA',
    isSnowy: true,
  },
  snowyNight: {
    sky: ['#1F2547', '#38427C', '#6672AC'],
    mountains: '#4C5892',
    hills: ['#7E8CBE', '#9AA7D2', '#B2BDE0'],
    foliage: '#3A5470',
    water: '#34508E',
    hasStars: true,
    isSnowy: true,
  },
} satisfies Record<string, LandscapePalette>;
