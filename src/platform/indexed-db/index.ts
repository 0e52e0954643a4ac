type Request<Result> = (store: IDBObjectStore) => IDBRequest<Result>;

/** Gives a function that makes one request of a browser database with a single store, and waits until it is on disk. */
export function objectStore(database: string, store: string): <Result>(request: Request<Result>) => Promise<Result> {
  return (request) =>
    new Promise((resolve, reject) => {
      const opening = indexedDB.open(database);
      opening.onupgradeneeded = () => opening.result.createObjectStore(store);
      opening.onerror = () => reject(opening.error);
      opening.onsuccess = () => {
        const transaction = opening.result.transaction(store, 'readwrite', { durability: 'strict' });
        const made = request(transaction.objectStore(store));
        transaction.oncomplete = () => resolve(made.result);
        transaction.onabort = () => reject(transaction.error);
        opening.result.close();
      };
    });
}
