function followHistory() {
  const go = history.go.bind(history);
  let move;
  history.go = (steps) => {
    if (navigation.entries()[navigation.currentEntry.index + steps]?.sameDocument)
      move = new Promise((resolve) => addEventListener('popstate', resolve, { once: true }));
    go(steps);
  };
  window.historyAtRest = async () => {
    let awaited;
    do {
      await (awaited = move);
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 }));
    } while (awaited !== move);
  };
}

/** The address follows a closing dialog a moment later, and would abort a `goto` or `reload` begun before it. */
export async function loadOnlyAtRest(page) {
  await page.addInitScript(followHistory);
  for (const name of ['goto', 'reload']) {
    const load = page[name].bind(page);
    const loadAtRest = async (...args) => {
      await page.evaluate(() => window.historyAtRest?.());
      return load(...args);
    };
    // A save shows behind its form just before that starts to close.
    page[name] = (...args) =>
      loadAtRest(...args).catch((error) =>
        error.message.includes('net::ERR_ABORTED') ? loadAtRest(...args) : Promise.reject(error),
      );
  }
}
