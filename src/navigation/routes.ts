import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LocalDate } from '@/domain/localDate';
import type { ChapterRef } from '@/domain/scripture';

export type TabParams = {
  Today: undefined;
  Bible: { segment?: 'books' | 'themes' | 'plans' } | undefined;
  Journal: undefined;
  Library: { segment?: 'favorites' | 'highlights' | 'notes' | 'activity' } | undefined;
  Progress: undefined;
};

export interface ReaderParams extends ChapterRef {
  /** The verse to scroll to. */
  verse?: number;
  /** The edition whose printed numbers these are. Without it they are canonical. */
  editionId?: string;
  /** Whether to mark `verse` briefly. */
  shouldFlash?: boolean;
}

/** A parameter that came from a deep link can hold any value, so each screen validates its own. */
export type StackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Reflect: { localDate: LocalDate };
  Reflection: { localDate: LocalDate };
  Celebration: undefined;
  JournalCalendar: undefined;
  JournalSearch: undefined;
  /** The anchor is canonical. Without `verse` it is a chapter note, and without `noteId` a new note. */
  NoteEditor: ChapterRef & { verse?: number; noteId?: string };
  Book: { bookId: string };
  Reader: ReaderParams;
  /** `verseKeys` is a comma-separated list of canonical verse keys. */
  Compare: { verseKeys: string };
  Search: undefined;
  Theme: { themeId: string };
  Plan: { planId: string };
  Settings: undefined;
  Language: undefined;
  Editions: undefined;
  SignIn: undefined;
  Account: undefined;
  Backup: undefined;
  RecentlyDeleted: undefined;
  About: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;
