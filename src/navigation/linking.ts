import type { LinkingOptions } from '@react-navigation/native';

import type { StackParams } from './routes';

const parse = { chapter: Number, verse: Number, shouldFlash: (value: string): boolean => value === 'true' };

export const LINKING: LinkingOptions<StackParams> = {
  prefixes: ['dailybiblejournal://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Today: 'today',
          Bible: 'bible',
          Journal: 'journal',
          Library: 'library',
          Progress: 'progress',
        },
      },
      Reflect: 'reflect/:localDate',
      Reflection: 'reflection/:localDate',
      JournalCalendar: 'journal/calendar',
      JournalSearch: 'journal/search',
      NoteEditor: { path: 'note/:bookId/:chapter', parse },
      Book: 'book/:bookId',
      Reader: { path: 'read/:bookId/:chapter/:verse?', parse },
      Compare: 'compare',
      Search: 'search',
      Theme: 'theme/:themeId',
      Plan: 'plan/:planId',
      Settings: 'settings',
      Language: 'settings/language',
      Editions: 'settings/editions',
      SignIn: 'sign-in',
      Account: 'settings/account',
      Backup: 'settings/backup',
      RecentlyDeleted: 'settings/recently-deleted',
      About: 'settings/about',
    },
  },
};
