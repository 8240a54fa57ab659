import type {
  ReminderContent,
  ReminderPermission,
  Reminders,
  Unsubscribe,
} from '@/platform/PlatformServices';

type ReminderCall =
  { method: 'schedule'; time: string } | { method: 'cancel' } | { method: 'openSystemSettings' };

/** Records the calls, and keeps the one schedule that a phone would. */
export class FakeReminders implements Reminders {
  readonly calls: ReminderCall[] = [];
  scheduled: (ReminderContent & { time: string }) | null = null;
  permission: ReminderPermission = 'undetermined';
  /** What the reader answers to the system's prompt. */
  promptResponse: ReminderPermission = 'granted';
  private readonly openListeners = new Set<() => void>();

  async getPermission(): Promise<ReminderPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<ReminderPermission> {
    if (this.permission === 'undetermined') this.permission = this.promptResponse;
    return this.permission;
  }

  async schedule(time: string, content: ReminderContent): Promise<void> {
    this.calls.push({ method: 'schedule', time });
    this.scheduled = { ...content, time };
  }

  async cancel(): Promise<void> {
    this.calls.push({ method: 'cancel' });
    this.scheduled = null;
  }

  async openSystemSettings(): Promise<void> {
    this.calls.push({ method: 'openSystemSettings' });
  }

  subscribeToOpen(listener: () => void): Unsubscribe {
    this.openListeners.add(listener);
    return () => this.openListeners.delete(listener);
  }

  openNotification(): void {
    this.openListeners.forEach((listener) => listener());
  }
}
