import {getPhoneKey, isSwitchOn} from './phoneStorage';

const SLOW_DELAY_MS = 1_500;

/** Returns an `XMLHttpRequest` that follows the control page's network switches. */
export function createFaultyXhr(phoneName: string): typeof XMLHttpRequest {
  return class extends XMLHttpRequest {
    override send(body?: XMLHttpRequestBodyInit | null): void {
      if (isSwitchOn(phoneName, 'isOffline')) {
        setTimeout(() => this.reportFailure(), 0);
        return;
      }
      // Only a write has a body. A read would be retried, which hides the loss.
      if (body && isSwitchOn(phoneName, 'shouldLoseResponse')) {
        localStorage.removeItem(getPhoneKey(phoneName, 'shouldLoseResponse'));
        this.onloadend = () => this.reportFailure();
      }
      if (isSwitchOn(phoneName, 'isSlow')) {
        setTimeout(
          () => this.readyState === this.OPENED && super.send(body),
          SLOW_DELAY_MS,
        );
      } else {
        super.send(body);
      }
    }

    private reportFailure(): void {
      this.dispatchEvent(new ProgressEvent('error'));
    }
  };
}
