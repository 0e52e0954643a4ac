import { add, atEachSize, fill, find, launch, names, open, shown, stored, tap } from './support';

atEachSize(() => {
  test('a name gets its readings, and one tap takes another', async () => {
    await launch('/new-tracker');
    await fill('Name', 'Guitar');
    expect(names('radio').slice(0, 3)).toEqual([
      'Time spent, Minutes, with a timer',
      'Done or not, Yes or no, in one tap',
      'A count, Sessions, +1 in one tap',
    ]);
    expect(find(/^Time spent/, 'radio')).toBeChecked();
    await tap(/^A count/, 'radio');
    await tap(/^A day with no entry, Counts as none/);
    await tap('Unknown', 'radio');
    await tap('Save');
    expect(await stored('tracker')).toMatchObject([
      { name: 'Guitar', unitId: 'session', captureStyle: 'tally', defaultValue: { value: 1 }, blankDays: 'unknown' },
    ]);
  });

  test('a fresh install reaches its first entry with a name and one tap', async () => {
    await launch();
    await tap('Create a tracker');
    await fill('Name', 'Beers');
    await tap('Save');
    await tap(names('button').find((name) => name.startsWith('Log 1 beer')));
    expect(await stored('entry')).toMatchObject([{ value: 1 }]);
    await open('/new-tracker');
    expect(names('button')).not.toContain('Undo');
  });

  test('a count with entries becomes a yes/no after a preview', async () => {
    await launch('/trackers');
    const [{ id }] = await add('tracker', { name: 'Floss' });
    await add('entry', { trackerId: id, value: 2 });
    await open(`/edit-tracker/${id}`);
    await tap('Something else…');
    await tap(/^Done or not/, 'button');
    expect(shown().join()).toContain('2 reads Yes (1 entry)');
    await tap('Save');
    expect(await stored('tracker')).toMatchObject([{ kind: 'yesno' }]);
    expect(await stored('entry')).toMatchObject([{ value: 2 }]);
  });

  test('buying from a capture switch comes back with it on', async () => {
    await launch('/new-tracker?line=Walk');
    await add('freeTry', { feature: 'attachments' });
    await tap('More options');
    await tap('Calendar', 'switch');
    expect(names('heading')).toContain('Purchases');
    await add('ownership', { productId: 'attachments', store: 'dev' });
    await tap('Close');
    expect(find('Calendar', 'switch')).toBeChecked();
  });
});
