import type { Services } from '../../../src/services/Services';
import {
  type AppStore,
  createAppStore,
} from '../../../src/store/createAppStore';

/** A service method, such as `calendar.createEntry`. */
export type ServiceCall = {
  [Name in keyof Services]: `${Name}.${keyof Services[Name] & string}`;
}[keyof Services];

/** The calls whose effect outlives the process. A kill matters only between two of them. */
const WRITE_PATTERN =
  /\.(set|remove|clear|save|write|create|update|delete|complete|purchase)/;
const SYNCHRONOUS_PATTERN =
  /^(keyValueStore|clock|appLifecycle|connectivity)\.|\.resolveUri$/;

/** One run of the app, from its launch to its kill, whose service calls can be held or failed. */
export class AppProcess {
  readonly store: AppStore;
  isKilled = false;
  /** The calls that reject, in addition to the phone's own faults. */
  readonly failingCalls = new Set<ServiceCall>();
  private readonly heldCalls = new Map<ServiceCall, (() => void)[]>();
  private remainingWriteCount = Infinity;

  constructor(services: Services) {
    const intercepted = Object.entries(services).map(([name, service]) => [
      name,
      new Proxy(service, {
        get: (_target, key: string) =>
          typeof service[key] === 'function'
            ? (...args) =>
                this.runCall(
                  `${name}.${key}` as ServiceCall,
                  service[key],
                  args,
                )
            : service[key],
      }),
    ]);
    this.store = createAppStore(Object.fromEntries(intercepted));
  }

  /** Lets `writeCount` more writes take effect, and kills the process at the next one. */
  killAfterWrites(writeCount: number) {
    this.remainingWriteCount = writeCount;
  }

  /** Delays each asynchronous `call`, and its effect, until `releaseCalls`. */
  holdCall(call: ServiceCall) {
    if (!this.heldCalls.has(call)) this.heldCalls.set(call, []);
  }

  isWaitingFor(call: ServiceCall) {
    return Boolean(this.heldCalls.get(call)?.length);
  }

  releaseCalls() {
    const continuations = [...this.heldCalls.values()].flat();
    this.heldCalls.clear();
    for (const resumeCall of continuations) resumeCall();
  }

  /** After a kill no write takes effect, no asynchronous call returns and no event arrives. */
  private runCall(call: ServiceCall, method, args) {
    if (call.endsWith('.subscribe'))
      return method(value => this.isKilled || args[0](value));
    const continuations = this.heldCalls.get(call);
    if (continuations)
      return new Promise<void>(resolve => continuations.push(resolve)).then(
        () => this.runCall(call, method, args),
      );

    const isWrite = WRITE_PATTERN.test(call);
    if (isWrite && this.remainingWriteCount-- === 0) this.isKilled = true;
    if (SYNCHRONOUS_PATTERN.test(call))
      return this.isKilled && isWrite
        ? undefined
        : this.invokeMethod(call, method, args);
    return new Promise(resolve => {
      if (!this.isKilled) resolve(this.invokeMethod(call, method, args));
    });
  }

  private invokeMethod(call: ServiceCall, method, args) {
    if (this.failingCalls.has(call)) throw new Error(`Injected fault: ${call}`);
    return method(...args);
  }
}
