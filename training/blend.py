"""Writes a weighted mean of two adapters, of which one was trained on from the other."""

import argparse
from pathlib import Path

from safetensors.torch import load_file, save_file

parser = argparse.ArgumentParser(description=__doc__)
parser.add_argument("earlier", type=Path)
parser.add_argument("later", type=Path)
parser.add_argument("share", type=float, help="the later one's, from 0 to 1")
parser.add_argument("out", type=Path)
args = parser.parse_args()

earlier, later = load_file(args.earlier), load_file(args.later)
save_file({name: earlier[name].float().lerp(later[name].float(), args.share).half() for name in earlier}, args.out)
