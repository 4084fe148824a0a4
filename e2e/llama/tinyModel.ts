// A GGUF version 3 file of about 70 KB: one Llama block of meaningless weights, and one token for each byte.

const WIDTH = 32;
const ALIGNMENT = 32;

const u32 = (value) => Buffer.from(Uint32Array.of(value).buffer);
const u64 = (value) => Buffer.from(BigUint64Array.of(BigInt(value)).buffer);
const f32 = (value) => Buffer.from(Float32Array.of(value).buffer);
const string = (text) => Buffer.concat([u64(Buffer.byteLength(text)), Buffer.from(text)]);

const UINT = { code: 4, write: u32 };
const INT = { code: 5, write: u32 };
const FLOAT = { code: 6, write: f32 };
const STRING = { code: 8, write: string };
const listOf = ({ code, write }) => ({
  code: 9,
  write: (values) => Buffer.concat([u32(code), u64(values.length), ...values.map(write)]),
});

const [NORMAL, UNKNOWN, CONTROL, BYTE] = [1, 2, 3, 6];
const TOKENS = [
  ['<unk>', UNKNOWN],
  ['<s>', CONTROL],
  ['</s>', CONTROL],
  ...Array.from({ length: 256 }, (_, byte) => [`<0x${byte.toString(16).toUpperCase().padStart(2, '0')}>`, BYTE]),
  ['▁', NORMAL],
];

const CHAT_TEMPLATE =
  "{% for m in messages %}{{ '<|im_start|>' + m.role + '\n' + m.content + '<|im_end|>\n' }}{% endfor %}" +
  "{% if add_generation_prompt %}{{ '<|im_start|>assistant\n' }}{% endif %}";

const METADATA = [
  ['general.architecture', STRING, 'llama'],
  ['llama.context_length', UINT, 32_768],
  ['llama.embedding_length', UINT, WIDTH],
  ['llama.feed_forward_length', UINT, WIDTH],
  ['llama.block_count', UINT, 1],
  ['llama.attention.head_count', UINT, 1],
  ['llama.attention.layer_norm_rms_epsilon', FLOAT, 1e-5],
  ['tokenizer.ggml.model', STRING, 'llama'],
  ['tokenizer.ggml.tokens', listOf(STRING), TOKENS.map(([text]) => text)],
  ['tokenizer.ggml.scores', listOf(FLOAT), TOKENS.map(() => 0)],
  ['tokenizer.ggml.token_type', listOf(INT), TOKENS.map(([, kind]) => kind)],
  ['tokenizer.chat_template', STRING, CHAT_TEMPLATE],
];

const TENSORS = [
  ['token_embd', [WIDTH, TOKENS.length]],
  ...['output_norm', 'blk.0.attn_norm', 'blk.0.ffn_norm'].map((name) => [name, [WIDTH]]),
  ...['attn_q', 'attn_k', 'attn_v', 'attn_output', 'ffn_gate', 'ffn_up', 'ffn_down'].map((name) => [
    `blk.0.${name}`,
    [WIDTH, WIDTH],
  ]),
];

export function tinyModel() {
  const head = [Buffer.from('GGUF'), u32(3), u64(TENSORS.length), u64(METADATA.length)];
  for (const [key, type, value] of METADATA) head.push(string(key), u32(type.code), type.write(value));
  let weights = 0;
  for (const [name, shape] of TENSORS) {
    // Type 0 is F32. Each row is a multiple of the alignment, so tensors need no padding.
    head.push(string(`${name}.weight`), u32(shape.length), ...shape.map(u64), u32(0), u64(weights * 4));
    weights += shape.reduce((a, b) => a * b);
  }
  const header = Buffer.concat(head);
  return Buffer.concat([
    header,
    Buffer.alloc((ALIGNMENT - (header.length % ALIGNMENT)) % ALIGNMENT),
    Buffer.from(Float32Array.from({ length: weights }, (_, index) => Math.sin(index) / 50).buffer),
  ]);
}
