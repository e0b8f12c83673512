import type { Component } from 'react';

type Callable<Args extends unknown[], Result> = (...args: Args) => Result;
type Constructor<Instance> = abstract new (...args: never) => Instance;
type Kind<Value> = Value extends string
  ? string
  : Value extends number
    ? number
    : Value extends boolean
      ? boolean
      : Value extends ArrayBufferView
        ? Uint8Array
        : Value;
type Leaf = string | number | boolean | ArrayBuffer | Uint8Array | AbortSignal;
type KeysOfAny<Union> = Union extends unknown ? keyof Union : never;
type ValueInAny<Union, Key> = Union extends unknown
  ? Union[Key & keyof Union]
  : never;
type PropsOf<View> =
  View extends Constructor<{ props: infer Props }>
    ? Props
    : View extends Callable<[infer Props], unknown>
      ? Props
      : never;

type OfEachKey<Fake, Real, Path extends string, Depth extends unknown[]> = {
  [Key in keyof Fake & string]-?: string extends Key
    ? never
    : Key extends KeysOfAny<Real>
      ? Departures<Fake[Key], ValueInAny<Real, Key>, `${Path}.${Key}`, Depth>
      : `${Path}.${Key} is not in the library`;
}[keyof Fake & string];

type OfEachArgument<
  Fake extends unknown[],
  Real,
  Path extends string,
  Depth extends unknown[],
> = {
  [Index in keyof Fake]-?: Index extends keyof Real
    ? Departures<Fake[Index], Real[Index], `${Path}(${Index & string})`, Depth>
    : `${Path} takes too many arguments`;
}[number];

type OfValue<
  Fake,
  Real,
  Path extends string,
  Depth extends unknown[],
> = Fake extends Leaf
  ? Fake extends Kind<Real>
    ? never
    : `${Path} has another type`
  : Fake extends Promise<infer Result>
    ? [Extract<Real, Promise<unknown>>] extends [never]
      ? `${Path} is no promise in the library`
      : Departures<Result, Awaited<Real>, Path, Depth>
    : [Real] extends [Promise<unknown>]
      ? `${Path} is a promise in the library`
      : Fake extends (infer Item)[]
        ? Departures<Item, ValueInAny<Real, number>, `${Path}[]`, Depth>
        : Fake extends Constructor<infer Instance>
          ? Real extends Constructor<infer RealInstance>
            ? Departures<
                Instance extends { props: unknown }
                  ? Omit<Instance, keyof Component>
                  : Instance,
                RealInstance,
                Path,
                Depth
              >
            : `${Path} is no class in the library`
          : Fake extends Callable<infer Args, infer Result>
            ? Real extends Callable<infer RealArgs, infer RealResult>
              ? | OfEachArgument<Args, RealArgs, Path, Depth>
                | Departures<Result, RealResult, `${Path}()`, Depth>
              : Real extends Constructor<unknown>
                ? Departures<
                    Omit<Args[0], 'ref'>,
                    PropsOf<Real>,
                    `${Path}.props`,
                    Depth
                  >
                : `${Path} is no function in the library`
            : OfEachKey<Fake, Real, Path, Depth>;

/**
 * The places where a fake departs from its library, as text. A fake may leave out what the app
 * does not use, so plain assignability would ask too much of it.
 */
export type Departures<
  Fake,
  Real,
  Path extends string = '',
  Depth extends unknown[] = [],
> = Depth['length'] extends 6
  ? never
  : unknown extends Fake
    ? never
    : unknown extends Real
      ? never
      : OfValue<
          Exclude<Fake, null | undefined | void>,
          NonNullable<Real>,
          Path,
          [...Depth, 0]
        >;
