import { EventEmitter, once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import type { Runtime } from '../../app/src/context/runtime';
import type { AppModule, Build, Device } from './build';
import type { Clock } from './clock';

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
  runtime?: Runtime;
  dead: boolean;
}

export class Phone {
  readonly device: Device;
  life!: Life;
  /** The app is killed at this many touches of the disk or the keychain from now. */
  fuse = Infinity;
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

  async start(): Promise<void> {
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
    const started = await life.app.startRuntime();
    if (typeof started === 'string') life.dead = true;
    else life.runtime = started;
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
    const answered = (request: object): void => {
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
        override send(body: never): void {
          if (!life.dead) super.send(body);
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
