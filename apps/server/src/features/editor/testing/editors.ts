import { signUp, type Answer, type Member } from '../../../../../../tests/support/api';
import { runCommand } from '../../../../../../tests/support/command';

export interface Editor extends Member {
  /** `piece` is `KIND/KEY`. */
  open: (piece: string) => Promise<Answer['body']>;
  /** Acts on the piece as it stands, with these fields changed. */
  act: (piece: string, action: string, fields?: object) => Promise<Answer>;
  upload: (route: string, file: string | Buffer) => Promise<Pick<Answer, 'status' | 'body'>>;
}

export async function newEditor({ url, env }: { url: string; env: Record<string, string> }): Promise<Editor> {
  const member = await signUp(url);
  await runCommand(env, 'editor', 'grant', member.email);
  const open: Editor['open'] = async (piece) =>
    (await member.call('GET', `/editor/api/pieces/${piece}`)).body;
  return {
    ...member,
    open,
    async act(piece, action, changed) {
      const { revision, fields } = await open(piece);
      return member.call('POST', `/editor/api/pieces/${piece}`, {
        action,
        revision,
        fields: { ...fields, ...changed },
      });
    },
    async upload(route, file) {
      const response = await fetch(`${url}/editor/api/${route}`, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${member.accessToken}`,
          'content-type': 'application/octet-stream',
        },
        body: new Uint8Array(Buffer.from(file)),
      });
      return { status: response.status, body: await response.json() };
    },
  };
}
