/** The keys of a Vietnamese resource with any text, so a missing or extra key fails to compile. */
export type Translation<Resource> = {
  [Key in keyof Resource]: Resource[Key] extends string ? string : Translation<Resource[Key]>;
};
