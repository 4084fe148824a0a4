let underWay = 0;

/** Wraps a call that shows a screen of the system's, such as the camera. Android reports that as leaving the app. */
export async function excursion<T>(work: () => Promise<T>): Promise<T> {
  underWay += 1;
  try {
    return await work();
  } finally {
    underWay -= 1;
  }
}

export function isOnExcursion(): boolean {
  return underWay > 0;
}
