import {
  SOAP_TEMPLATE,
  type NoteTemplate,
  type Template,
} from '@chartwren/core';
import type { Owner } from '../storage/owner';

interface Row {
  id: string;
  isDefault: number;
  content: Buffer;
}

const SELECT =
  'SELECT id, is_default AS isDefault, content FROM templates WHERE user_id = @user';

/** What a clinician has until they first save a template. */
const FIRST_TEMPLATE: Template = {
  ...SOAP_TEMPLATE,
  id: 'soap',
  isDefault: true,
};

function toTemplate(owner: Owner, { id, isDefault, content }: Row): Template {
  return {
    ...owner.open<NoteTemplate>(content),
    id,
    isDefault: isDefault === 1,
  };
}

export function listTemplates(owner: Owner): Template[] {
  const rows = owner.all<Row>(`${SELECT} ORDER BY rowid`);
  return rows.length > 0
    ? rows.map((row) => toTemplate(owner, row))
    : [FIRST_TEMPLATE];
}

/** That template or, without one, the default. */
export function templateOrDefault(owner: Owner, id?: string): Template {
  const row = owner.get<Row>(
    `${SELECT} AND (id = @id OR is_default = 1) ORDER BY is_default LIMIT 1`,
    { id: id ?? null },
  );
  return row ? toTemplate(owner, row) : FIRST_TEMPLATE;
}

function write(
  owner: Owner,
  { id, isDefault, name, sections }: Template,
): void {
  if (isDefault)
    owner.run('UPDATE templates SET is_default = 0 WHERE user_id = @user');
  owner.run(
    `INSERT INTO templates (user_id, id, is_default, content)
     VALUES (@user, @id, @isDefault, @content)
     ON CONFLICT (user_id, id) DO UPDATE
     SET content = @content, is_default = max(is_default, @isDefault)`,
    {
      id,
      isDefault: Number(isDefault),
      content: owner.seal({ name, sections }),
    },
  );
}

export function saveTemplate(owner: Owner, template: Template): void {
  if (!owner.get(SELECT)) write(owner, FIRST_TEMPLATE);
  write(owner, template);
}

export function deleteTemplate(owner: Owner, id: string): boolean {
  return (
    owner.run('DELETE FROM templates WHERE user_id = @user AND id = @id', {
      id,
    }) > 0
  );
}
