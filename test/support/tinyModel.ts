import { seededRandom } from './mutations';

const WIDTH = 32;
const ALIGNMENT = 32;
const TYPE = { uint32: 4, int32: 5, float32: 6, string: 8, array: 9 };
const TOKEN = { normal: 1, unknown: 2, control: 3, byte: 6 };

const bytesOf = ({ buffer }: ArrayBufferView) => Buffer.from(buffer);
const u32 = (value: number) => bytesOf(Uint32Array.of(value));
const u64 = (value: number) => bytesOf(BigUint64Array.of(BigInt(value)));
const f32 = (value: number) => bytesOf(Float32Array.of(value));
const text = (value: string) =>
  Buffer.concat([u64(Buffer.byteLength(value)), Buffer.from(value)]);
const count = (value: number) => [u32(TYPE.uint32), u32(value)];
const word = (value: string) => [u32(TYPE.string), text(value)];
const list = (type: number, items: Buffer[]) => [
  u32(TYPE.array),
  u32(type),
  u64(items.length),
  ...items,
];

/**
 * A one-layer Llama as a GGUF file. Its weights are random, but for a leaning
 * towards these tokens, the strongest first. It knows no JSON: any that a
 * server gets from it comes from the grammar that the request asked for.
 */
export function tinyModel(favourites: string[]): Buffer {
  const hex = (byte: number) =>
    byte.toString(16).toUpperCase().padStart(2, '0');
  const tokens: [string, number][] = [
    ['<unk>', TOKEN.unknown],
    ['<s>', TOKEN.control],
    ['</s>', TOKEN.control],
    ...[...favourites, '▁'].map((token): [string, number] => [
      token,
      TOKEN.normal,
    ]),
    ...Array.from({ length: 256 }, (_, byte): [string, number] => [
      `<0x${hex(byte)}>`,
      TOKEN.byte,
    ]),
  ];
  const settings = {
    'general.architecture': word('llama'),
    'llama.context_length': count(8192),
    'llama.embedding_length': count(WIDTH),
    'llama.feed_forward_length': count(WIDTH),
    'llama.block_count': count(1),
    'llama.attention.head_count': count(1),
    'llama.attention.layer_norm_rms_epsilon': [u32(TYPE.float32), f32(1e-5)],
    'tokenizer.ggml.model': word('llama'),
    'tokenizer.ggml.tokens': list(
      TYPE.string,
      tokens.map(([token]) => text(token)),
    ),
    'tokenizer.ggml.token_type': list(
      TYPE.int32,
      tokens.map(([, type]) => u32(type)),
    ),
  };

  const random = seededRandom(1);
  const rows = (means: number[]) =>
    means.map((mean) =>
      Float32Array.from(
        { length: WIDTH },
        () => mean + (random(201) - 100) / 10_000,
      ),
    );
  const square = () => rows(Array(WIDTH).fill(0));
  const leaning = (token: string) => favourites.toReversed().indexOf(token) + 1;
  const tensors = Object.entries({
    token_embd: rows(tokens.map(() => 1)),
    output: rows(tokens.map(([token]) => leaning(token))),
    output_norm: rows([1]),
    'blk.0.attn_norm': rows([1]),
    'blk.0.ffn_norm': rows([1]),
    ...Object.fromEntries(
      [
        'attn_q',
        'attn_k',
        'attn_v',
        'attn_output',
        'ffn_gate',
        'ffn_up',
        'ffn_down',
      ].map((name) => [`blk.0.${name}`, square()]),
    ),
  });

  const head = [
    Buffer.from('GGUF'),
    u32(3),
    u64(tensors.length),
    u64(Object.keys(settings).length),
  ];
  for (const [key, value] of Object.entries(settings))
    head.push(text(key), ...value);
  let data = Buffer.alloc(0);
  for (const [name, values] of tensors) {
    head.push(
      text(`${name}.weight`),
      u32(2),
      u64(WIDTH),
      u64(values.length),
      u32(0),
      u64(data.length),
    );
    data = Buffer.concat([data, ...values.map(bytesOf)]);
  }
  const padded = Math.ceil(Buffer.concat(head).length / ALIGNMENT) * ALIGNMENT;
  return Buffer.concat([Buffer.concat(head, padded), data]);
}
