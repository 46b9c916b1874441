interface SkiaObject {
  dispose(): void;
}

/** Hands a Skia object back, and frees it when the work is done. */
export type Borrow = <Borrowed extends SkiaObject>(object: Borrowed | null) => Borrowed;

/** Skia answers null when it runs out of memory or cannot compile a shader. */
export function made<Made>(object: Made | null): Made {
  if (!object) throw new Error('Skia could not make an object');
  return object;
}

/** Skia's memory is out of the garbage collector's sight. A picture keeps alive what it still needs. */
export function disposing<Result>(work: (borrow: Borrow) => Result): Result {
  const borrowed: SkiaObject[] = [];
  try {
    return work((object) => {
      const present = made(object);
      borrowed.push(present);
      return present;
    });
  } finally {
    for (const object of borrowed) object.dispose();
  }
}
