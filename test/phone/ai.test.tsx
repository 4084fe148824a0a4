import {
  aiClient,
  answer,
  ask,
  flip,
  launch,
  named,
  sees,
  select,
  settingsPage,
  setUpAi,
  stored,
  tap,
  type,
} from './phone';

test.each([
  ['Ollama', /tailscale serve 11434.*OLLAMA_HOST/],
  ['LM Studio', /tailscale serve 1234/],
])('choosing %s asks for the computer’s address, and says how to get one', async (provider, steps) => {
  await launch();
  await settingsPage('AI Entry');
  await select('Provider', provider);
  expect(named('Base URL').props.value).toBe('');
  sees(steps);
  await type('Base URL', 'http://localhost:11434/v1');
  sees(/This address is the phone itself/);

  await type('Base URL', 'https://desk.example/v1');
  await type('Model name', 'small');
  await type('API key', 'none');
  await flip('AI Entry');
  sees(/go to desk\.example\./);
  await answer('Turn on');
  aiClient.reply = () => 'OK';
  await tap('Test');
  sees(/^It works/);
  expect(aiClient.requests).toMatchObject([{ baseUrl: 'https://desk.example/v1', isOwnServer: true }]);
});

test('a drafted series is stored only by Confirm', async () => {
  await launch();
  await setUpAi('sk-1');
  const bill = { title: 'Gym', amount: 24, dueDate: '2027-01-08', recurrence: 'every 2 weeks', autopay: true };
  aiClient.reply = () => JSON.stringify({ action: 'create_bill', bill: { ...bill, endDate: '2027-06-30' } });
  await ask('gym 24 every two weeks from Friday until July, on autopay');
  await tap('Payment', 'radio');
  await tap('New bill', 'radio');
  const series = () => stored('SELECT title, recurrence, autopay, end_date FROM series');
  expect(series()).toEqual([]);
  await tap('Confirm');
  expect(series()).toEqual([{ title: 'Gym', recurrence: 'every 2 weeks', autopay: 1, end_date: '2027-06-30' }]);
});
