import { z } from 'zod';
import {
  documentKindSchema,
  letterDetailsSchema,
  todoSchema,
  visitDocumentSchema,
} from '../documents/document';
import { textEditSchema } from '../documents/textEdit';
import { idSchema } from '../fields';
import { idParams, okReply, type RouteTable } from './route';

const documentParams = idParams.extend({ kind: documentKindSchema });

export const documentRoutes = {
  listDocuments: {
    method: 'get',
    path: '/visits/:id/documents',
    summary: "A visit's documents, and the To do list of its note as it stands",
    params: idParams,
    reply: z.object({
      documents: z.array(visitDocumentSchema),
      todos: z.array(todoSchema),
    }),
  },
  writeDocument: {
    method: 'post',
    path: '/visits/:id/documents/:kind',
    summary: 'Write a document from the note, in place of any of its kind',
    params: documentParams,
    body: letterDetailsSchema,
    reply: visitDocumentSchema,
  },
  editDocument: {
    method: 'put',
    path: '/visits/:id/documents/:kind',
    summary: "Replace a document's text. A stale edit gets 409",
    repeatable: true,
    params: documentParams,
    body: textEditSchema,
    reply: visitDocumentSchema,
  },
  tickTodo: {
    method: 'put',
    path: '/visits/:id/todos/:todoId',
    summary: 'Tick or untick an item of the To do list',
    params: idParams.extend({ todoId: idSchema }),
    body: z.object({ done: z.boolean() }),
    reply: okReply,
  },
} as const satisfies RouteTable;
