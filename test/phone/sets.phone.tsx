import { atEachSize, backToTabs, fill, find, launch, stored, tap } from './support';

atEachSize(() => {
  test('a blood pressure is made from its name, typed as one and read as one', async () => {
    await launch('/trackers');
    await tap('Create a tracker');
    await fill('Name', 'Blood pressure');
    await tap('Save');
    await tap('Log to Blood pressure');
    await fill('Systolic', '128/82');
    await tap('Save');

    const [session] = await stored('session');
    expect(await stored('entry')).toMatchObject([128, 82].map((value) => ({ value, sessionId: session.id })));
    await backToTabs();
    await tap(/^Blood pressure, 128\/82.mmHg/, 'link');
    expect(find(/^Today.*Blood pressure: 128\/82.mmHg$/, 'link')).toBeTruthy();
  });
});
