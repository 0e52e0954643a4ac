declare global {
  /** Resolves once the page has stopped changing. It rejects with what it was still waiting for. */
  function comeToRest(patienceMs: number, mayBeLoading: boolean): Promise<void>;
}

/** Runs in the page, before the app. It follows the work itself, so a wait is as long as the machine is slow. */
export function followWork(): void {
  const LOADING = '[role=progressbar]:not([aria-valuenow]), [aria-busy=true]';
  /** Longer timers are polls and time limits. */
  const SHORT_TIMER_MS = 200;
  /** Notices and time limits last ten times as long, so that a busy machine pictures what an idle one does. */
  const LONG_TIMER_MS = 5000;
  const QUIET_MS = 60;

  // A new window is blank at first.
  if (!isSecureContext) return;

  const underWay = new Set<unknown>();
  let stirredAt = 0;
  const stir = (): void => void (stirredAt = performance.now());
  const end = (work: unknown): void => void (underWay.delete(work) && stir());

  const { setTimeout: set, clearTimeout: clear } = window;
  Object.assign(window, {
    setTimeout(run: (...given: unknown[]) => void, delay = 0, ...given: unknown[]) {
      const timer = set(() => (end(timer), run(...given)), delay < LONG_TIMER_MS ? delay : delay * 10);
      if (delay <= SHORT_TIMER_MS) underWay.add(timer);
      return timer;
    },
    clearTimeout: (timer: number) => (end(timer), clear(timer)),
    // SQLite's worker answers each message once.
    Worker: class extends Worker {
      questions: unknown[] = [];
      constructor(...given: ConstructorParameters<typeof Worker>) {
        super(...given);
        this.addEventListener('message', () => end(this.questions.shift()));
      }
      postMessage(question: unknown): void {
        this.questions.push(question);
        underWay.add(question);
        super.postMessage(question);
      }
    },
  });

  const follow = <Owner extends object>(owner: Owner, name: keyof Owner): void => {
    owner[name] = new Proxy(owner[name] as Owner[keyof Owner] & (() => Promise<unknown>), {
      apply(method, self, given) {
        const work: Promise<unknown> = Reflect.apply(method, self, given);
        underWay.add(work);
        return work.finally(() => end(work));
      },
    });
  };
  follow(window, 'fetch');
  follow(Blob.prototype, 'arrayBuffer');
  follow(FileSystemFileHandle.prototype, 'getFile');
  follow(FileSystemDirectoryHandle.prototype, 'getFileHandle');
  follow(FileSystemDirectoryHandle.prototype, 'getDirectoryHandle');
  follow(Permissions.prototype, 'query');

  new MutationObserver((changes) => {
    stir();
    for (const node of changes.flatMap(({ addedNodes }) => [...addedNodes])) {
      if (node instanceof HTMLScriptElement && node.src) underWay.add(node);
    }
  }).observe(document, { subtree: true, childList: true, attributes: true, characterData: true });
  for (const outcome of ['load', 'error']) document.addEventListener(outcome, ({ target }) => end(target), true);

  const awaited = (mayBeLoading: boolean): string | undefined => {
    if (!document.querySelector('[role=heading], input')) return 'the first screen';
    // A screen that is kept out of sight has no size, so its charts wait until it is shown.
    const isLoading = [...document.querySelectorAll(LOADING)].some((sign) =>
      sign.checkVisibility({ visibilityProperty: true }),
    );
    if (!mayBeLoading && isLoading) return 'something that shows it is loading';
    if (document.fonts.status === 'loading' || [...document.images].some(({ complete }) => !complete)) return 'a file';
    const ending = document.getAnimations().filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
    if (ending.some(({ playState }) => playState === 'running')) return 'an animation';
    // A long job's timers go on for as long as a stop keeps it stalled.
    const isStalled = window.stalledBy?.test(document.body.textContent);
    const left = [...underWay].filter((work) => !isStalled || typeof work !== 'number');
    if (left.length > 0) return left.join();
    return performance.now() - stirredAt < QUIET_MS ? 'the page to stop changing' : undefined;
  };

  window.comeToRest = async (patienceMs, mayBeLoading) => {
    const deadline = performance.now() + patienceMs;
    stir();
    for (let quietFrames = 0; quietFrames < 2;) {
      await new Promise(requestAnimationFrame);
      await new Promise((resume) => requestIdleCallback(resume, { timeout: 1000 }));
      const what = awaited(mayBeLoading);
      quietFrames = what ? 0 : quietFrames + 1;
      if (what && performance.now() > deadline) throw new Error(`Still waiting for ${what}`);
    }
  };
}
