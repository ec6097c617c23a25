import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { startModelServer } from '../../server/src/features/chat/testing/model-server';
import { spawnServer } from '../../../tests/support/server-process';
import { expectToSee, press, signInWith, type } from './support/app';
import { phone } from './support/hardware';

let model, server;
beforeAll(async () => {
  model = await startModelServer();
  server = await spawnServer(model.env);
  phone.serverUrl = server.url;
});
afterAll(() => (model.stop(), server.stop()));

async function openChatHavingAsked(questions: number) {
  const member = await signInWith();
  for (let count = 0; count < questions; count++)
    await member.call('POST', '/chat', { conversationId: randomUUID(), text: 'What is love?' });
  await press('Companion', 'tab');
  await press('New conversation');
}

test('Acceptance 6: Question quota', async () => {
  await openChatHavingAsked(3);
  expect(await screen.findByPlaceholderText('0 of 3 left')).toBeDisabled();
  await press('Upgrade', 'link');
  await expectToSee('Every lesson in every learning path');
});

test('Acceptance 7: Failed AI call', async () => {
  await openChatHavingAsked(1);
  await expectToSee('2 of 3 questions left today');
  model.behaviour = 500;
  await type('Your question', 'What is grace?');
  await press('Send');
  await press('Agree and send');
  await expectToSee(/^Failed to send/, 'Retry', '2 of 3 questions left today');
  model.behaviour = { content: 'Grace is a gift.' };
  await press('Retry');
  await expectToSee('Grace is a gift.', '1 of 3 questions left today');
});
