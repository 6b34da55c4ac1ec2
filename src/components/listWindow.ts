/**
 * How many screenfuls of rows a list keeps drawn. React Native's 21 has a long
 * list draw rows for half a second after it opens.
 */
export const LIST_WINDOW = 5;
