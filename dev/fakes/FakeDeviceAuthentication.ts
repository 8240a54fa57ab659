import type { AuthenticationPrompt, DeviceAuthentication } from '@/platform/PlatformServices';

export class FakeDeviceAuthentication implements DeviceAuthentication {
  hasPasscode = true;
  isAppSwitcherProtected = false;
  promptCount = 0;

  /** `respondToPrompt` returns whether the reader passes the system's prompt. */
  constructor(
    public respondToPrompt: (prompt: AuthenticationPrompt) => boolean | Promise<boolean> = () => true,
  ) {}

  async isAvailable(): Promise<boolean> {
    return this.hasPasscode;
  }

  async authenticate(prompt: AuthenticationPrompt): Promise<boolean> {
    this.promptCount += 1;
    return this.hasPasscode && this.respondToPrompt(prompt);
  }

  async setAppSwitcherProtection(isEnabled: boolean): Promise<void> {
    this.isAppSwitcherProtected = isEnabled;
  }
}
