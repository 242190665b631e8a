export const APP_NAME = 'Rollsift';

/** Authors and licences of the bundled work. Names of people and licences are not translated. */
export const CREDITS = {
  photographs: ['Aitzol Berasategi, Trevor "Freespace"', 'CC BY 4.0', 'creativecommons.org\u200b/licenses/by/4.0'],
  typefaces: ['Poppins, Inter', 'SIL Open Font License 1.1'],
  icons: ['Ionicons', 'MIT License'],
};
