import type { en } from './en';

type English = typeof en;
export type NameIn<Group extends keyof English> = keyof English[Group] & string;
export type Key = {
  [Group in keyof English]: `${Group}.${NameIn<Group>}`;
}[keyof English];

type TextOf<K> = K extends `${infer Group extends keyof English}.${infer Name}`
  ? English[Group][Name & keyof English[Group]]
  : never;

type SlotsIn<Text> = Text extends `${string}{${infer Slot}}${infer Rest}`
  ? Slot | SlotsIn<Rest>
  : never;

/** The arguments that follow a key: its parameters, if its words have any. */
export type ParamsFor<K> = [SlotsIn<TextOf<K>>] extends [never]
  ? []
  : [
      {
        [
          Slot in SlotsIn<TextOf<K>> as Slot extends `${'#' | '@'}${infer Name}`
            ? Name
            : Slot
        ]: Slot extends `#${string}` ? number : string | number;
      },
    ];

/** Any wording that has every slot of `Text`, in any order. */
type Wording<Text> = Text extends `${string}{${infer Slot}}${infer Rest}`
  ? `${string}{${Slot}}${string}` & Wording<Rest>
  : string;

/** A language. The compiler refuses one that lacks a key or a slot. */
export type Catalogue = {
  [Group in keyof English]: {
    [Name in keyof English[Group]]: Wording<English[Group][Name]>;
  };
};

export type Params = Record<string, string | number>;

/** Something to say, in no language yet. */
export interface Phrase {
  key: string;
  params?: Params;
}
