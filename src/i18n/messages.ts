import type { en } from './en';

type Paths<Group> = {
  [Key in keyof Group & string]: Group[Key] extends string ? Key : `${Key}.${Paths<Group[Key]>}`;
}[keyof Group & string];

type Singular<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;

export type MessageKey = Singular<Paths<typeof en>>;

/** The same entries in other words, so that a missing or surplus one does not compile. */
export type Translation<Group> = {
  readonly [Key in keyof Group]: Group[Key] extends string ? string : Translation<Group[Key]>;
};
