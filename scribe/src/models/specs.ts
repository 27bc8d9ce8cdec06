import { dataFile } from '../dataFile';

export interface PinnedFile {
  name: string;
  bytes: number;
  sha256: string;
}

/** A maker's checkpoint, and the weightless graphs of ours that it fills. */
export interface ModelSpec {
  /** What a progress bar calls it. */
  title: string;
  repository: string;
  revision: string;
  checkpoint: PinnedFile;
  tokenizer: PinnedFile;
  /** The folder with the graphs, their manifest and any adapter. */
  graphs: string;
}

export const MODELS = {
  speech: {
    title: 'speech model',
    repository: 'nvidia/parakeet-tdt-0.6b-v3',
    revision: '541d1f99c6b0c3cd0b11a95167540bb8edefd82b',
    checkpoint: {
      name: 'model.safetensors',
      bytes: 2_508_311_120,
      sha256:
        '3a2026366188c8c68598edbbff92f8d11590a08e0ae2e6775544e7b07d6a5e11',
    },
    tokenizer: {
      name: 'tokenizer.json',
      bytes: 1_159_960,
      sha256:
        'bd321b096832a3f270bd3b2a88823957920f1a5c5ada71114a26ea729d0cbe91',
    },
    graphs: dataFile('speech'),
  },
  writer: {
    title: 'note writer',
    repository: 'google/flan-t5-large',
    revision: '0613663d0d48ea86ba8cb3d7a44f0f65dc596a2a',
    checkpoint: {
      name: 'model.safetensors',
      bytes: 3_132_668_804,
      sha256:
        'a9dd06ce490f139af36e9eb77dd3758b4fd07a08a73d5a1abe5ff2591e2d388e',
    },
    tokenizer: {
      name: 'tokenizer.json',
      bytes: 2_424_064,
      sha256:
        'fe2ebbbbde2985be723e0ce18217853e4020c5e9d35bd07be2c27ab9d3ead57a',
    },
    graphs: dataFile('writer'),
  },
} satisfies Record<string, ModelSpec>;
