"""A stretch's answer, with the writer's mistakes as branches that the decoder reads in the same pass."""

import json
from os.path import commonprefix
from pathlib import Path

import torch
from tokenizers import Tokenizer

START = 0
# A correction may be this many tokens longer than its mistake.
SLACK = 8
# After this many, a mistake has strayed too far from its correction to be compared.
MOST_TURNS = 2


class Example:
    def __init__(self, source, target, mistakes):
        self.source, self.target = source, target
        self.fed = [START, *target[:-1]]
        self.positions = list(range(len(target)))
        # For each row of the decoder, the row that it follows.
        self.parents = [row - 1 for row in self.positions]
        # Pairs of a row and a token that should not follow it.
        self.mistaken = []
        for mistake in mistakes:
            self.branch(mistake[:-1])

    def branch(self, mistake):
        """Only the token that begins a wrong turn is mistaken: the rest follow from it."""
        fork = len(commonprefix([mistake, self.target]))
        right = set(self.target[fork : len(mistake) + SLACK])
        turns = [
            at
            for at in range(fork, len(mistake))
            if mistake[at] not in right and (at == fork or mistake[at - 1] in right)
        ][:MOST_TURNS]
        row = fork
        for at in range(fork, max(turns, default=-1) + 1):
            if at > fork:
                self.fed.append(mistake[at - 1])
                self.positions.append(at)
                self.parents.append(row)
                row = len(self.fed) - 1
            if at in turns:
                self.mistaken.append((row, mistake[at]))

    def in_sight(self):
        """Each row attends to itself and to the rows that lead to it."""
        seen = torch.eye(len(self.fed), dtype=torch.bool)
        for row, parent in enumerate(self.parents[1:], 1):
            seen[row] |= seen[parent]
        return seen


def load_examples(base, path):
    tokenizer = Tokenizer.from_file(str(Path(base, "tokenizer.json")))

    def ids(text):
        return tokenizer.encode(text).ids

    with open(path, encoding="utf-8") as rows:
        return [
            Example(ids(row["source"]), ids(row["target"]), map(ids, row["mistakes"])) for row in map(json.loads, rows)
        ]
