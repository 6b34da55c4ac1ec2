import {themePreferenceSchema} from '../../types/theme';
import type {ThemePreference} from '../../types/theme';
import type {ServiceContext} from '../ServiceContext';
import {write} from '../write';

export const readTheme = async (context: ServiceContext) => {
  const [{theme}] = await context.db.query<{theme: ThemePreference}>(
    'SELECT theme FROM settings',
  );
  return theme;
};

export const saveTheme = (context: ServiceContext, input: ThemePreference) =>
  write(context, {
    schema: themePreferenceSchema,
    input,
    isAllowedReadOnly: true,
    plan: theme => [{sql: 'UPDATE settings SET theme = ?', params: [theme]}],
  });
