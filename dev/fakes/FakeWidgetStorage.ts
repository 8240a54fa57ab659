import type { WidgetSnapshot } from '@/domain/widgetSnapshot';
import type { WidgetStorage } from '@/platform/PlatformServices';

export class FakeWidgetStorage implements WidgetStorage {
  snapshot: WidgetSnapshot | null = null;

  async write(snapshot: WidgetSnapshot): Promise<void> {
    this.snapshot = snapshot;
  }

  async clear(): Promise<void> {
    this.snapshot = null;
  }
}
