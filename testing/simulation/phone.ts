import { EventEmitter, once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import type { Runtime } from '../../app/src/context/runtime';
import type { Upload } from '../../app/src/reducers/uploads/types';
import type { AppModule, Build, Device } from './build';
import type { Clock } from './clock';

const QUEUED_PATH = /\/(markers|grounds|incidents|zones)\b/;

/** The parts that React Native's FormData hands to its networking module. */
class PhoneFormData {
  readonly [Symbol.toStringTag] = 'FormData';
  private readonly parts: object[] = [];

  append(field: string, value: string | Record<string, string>): void {
    const disposition = `form-data; name="${field}"`;
    this.parts.push(
      typeof value === 'string'
        ? { string: value, headers: { 'content-disposition': disposition } }
        : {
            uri: value.uri,
            headers: {
              'content-disposition': `${disposition}; filename="${value.name}"`,
              'content-type': value.type,
            },
          },
    );
  }

  getParts(): object[] {
    return this.parts;
  }
}

/** One start of the app. Once dead, it can reach neither the disk nor the network. */
export interface Life {
  app: AppModule;
  /** Missing while only the background task runs. */
  runtime?: Runtime;
  dead: boolean;
}

export class Phone {
  readonly device: Device;
  life!: Life;
  /** The app is killed at this many touches of the disk or the keychain from now. */
  fuse = Infinity;
  /** The most writes of the queue that one start of the app has had open at once. */
  mostWritesAtOnce = 0;
  private readonly onTheWire = new Set<object>();
  private readonly wire = new EventEmitter();

  constructor(
    private readonly build: Build,
    apiUrl: string,
    private readonly clock: Clock,
    private readonly random: () => number = Math.random,
  ) {
    this.device = build.newDevice();
    this.device.network.apiUrl = apiUrl;
  }

  kill(): void {
    if (!this.life) return;
    this.life.dead = true;
    this.life.runtime?.stop();
    this.device.network.cut();
  }

  get queue(): Upload[] {
    return this.life.runtime?.store.getState().uploads.items ?? [];
  }

  /** What the next start would find. */
  get storedQueue(): Upload[] {
    return [...this.device.disk.values]
      .filter(([key]) => key.includes('pending_uploads/'))
      .map(([, row]) => JSON.parse(row) as Upload);
  }

  async start(): Promise<void> {
    this.launch();
    await this.open();
  }

  /** The member opens the app, which the background task may have launched already. */
  async open(): Promise<void> {
    const { life } = this;
    this.device.appState.change('active');
    const started = await life.app.startRuntime();
    if (typeof started === 'string') life.dead = true;
    else life.runtime = started;
  }

  /** Beside the app in a pocket, or after the system has ended it. */
  runInBackground(besideApp: boolean): void {
    this.device.appState.change('background');
    if (!besideApp) this.launch();
    this.life.app.runInBackground().catch(() => undefined);
  }

  private launch(): void {
    this.kill();
    const life = { dead: false } as Life;
    const { disk, keychain } = this.device;
    life.app = this.build.newApp(
      {
        ...this.device,
        disk: this.fused(disk, life),
        keychain: this.fused(keychain, life),
      },
      this.globalsFor(life),
    );
    this.life = life;
  }

  /** Waits until only a timer or a held request can move the app on. */
  async settle(): Promise<void> {
    await setImmediate();
    while (this.onTheWire.size > 0) {
      await once(this.wire, 'answered');
      await setImmediate();
    }
  }

  private fused<Part extends object>(part: Part, life: Life): Part {
    return new Proxy(part, {
      get: (target, name) => {
        if (!life.dead && --this.fuse <= 0) {
          life.dead = true;
          this.fuse = Infinity;
        }
        if (life.dead) throw new Error('The app has been killed');
        return Reflect.get(target, name);
      },
    });
  }

  private globalsFor(life: Life): Parameters<Build['newApp']>[1] {
    const { clock, onTheWire, wire } = this;
    const writes = new Set<object>();
    const countWrite = (request: object): void => {
      writes.add(request);
      this.mostWritesAtOnce = Math.max(this.mostWritesAtOnce, writes.size);
    };
    const answered = (request: object): void => {
      writes.delete(request);
      onTheWire.delete(request);
      wire.emit('answered');
    };
    return {
      setTimeout: (run: () => void, ms?: number) =>
        clock.setTimeout(() => life.dead || run(), ms),
      clearTimeout: (timer: unknown) => clock.clearTimeout(timer),
      Date: class extends Date {
        static override now = (): number => clock.now();
      },
      Math: Object.create(Math, { random: { value: this.random } }),
      FormData: PhoneFormData,
      XMLHttpRequest: class extends this.device.FakeXMLHttpRequest {
        private isQueued = false;
        override open(method: string, url: string): void {
          this.isQueued = method !== 'GET' && QUEUED_PATH.test(url);
          super.open(method, url);
        }
        override send(body: never): void {
          if (life.dead) return;
          if (this.isQueued) countWrite(this);
          super.send(body);
        }
        protected override transmit(loseReply: boolean): Promise<void> {
          onTheWire.add(this);
          return super.transmit(loseReply);
        }
        override abort(): void {
          super.abort();
          answered(this);
        }
        protected override finish(...reply: [number, object, Buffer]): void {
          super.finish(...reply);
          answered(this);
        }
      },
    };
  }
}
