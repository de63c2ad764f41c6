export function imageUrl(id: string): string {
  return `/images/${id}.jpg`;
}

/** An image is kept under its own path: `/images/<id>.jpg` has the key `images/<id>.jpg`. */
export function imageKey(url: string): string {
  return url.slice(1);
}
