"""Fits the critic, which foretells a reviewer's grades, and says how well it ranks findings that it has not seen."""

import argparse
import re
from pathlib import Path

import numpy as np
import torch
import torch.nn.functional as F

# As in scribe/src/findings/critic.ts, from the three grades of corpus/GUIDE.md.
VERDICTS = {
    "unfit": lambda truth, wording, matter: truth >= 2 or wording == 2 or matter == 0,
    "harmful": lambda truth, wording, matter: truth == 3,
    "key": lambda truth, wording, matter: matter == 2,
}
GRADE = re.compile(r"^(\d+) ([0-3])([0-2])([0-2])\b", re.MULTILINE)
SHRINK = 0.15
# The signs end with the decoder's state. The plain ones before it are few, and need less holding back.
STATE, PLAIN_SCALE = 2048, 8
FOLDS = 5
TABLE = Path(__file__).resolve().parents[1] / "scribe/data/writer/critic.tsv"


def read_visit(review):
    grades = [list(map(int, row)) for row in GRADE.findall(review.read_text(encoding="utf-8"))]
    count = review.with_suffix(".txt").read_text(encoding="utf-8").count("\n  #")
    signs = np.fromfile(review.with_suffix(".signs"), np.float32).reshape(count, -1)
    verdicts = [[test(*grade) for test in VERDICTS.values()] for _, *grade in grades]
    return torch.tensor(signs[[number - 1 for number, *_ in grades]]), torch.tensor(verdicts).float()


def fit(visits):
    """Logistic regression on standardised signs, as weights for the signs as they are."""
    signs, verdicts = (torch.cat(parts) for parts in zip(*visits))
    mean, scale = signs.mean(0), 1 / signs.std(0).clamp(min=1e-3)
    scale[:-STATE] *= PLAIN_SCALE
    standard = (signs - mean) * scale
    weights = torch.zeros(len(mean), len(VERDICTS), requires_grad=True)
    bias = torch.zeros(len(VERDICTS), requires_grad=True)
    optimizer = torch.optim.LBFGS([weights, bias], max_iter=80, line_search_fn="strong_wolfe")

    def loss():
        optimizer.zero_grad()
        misses = F.binary_cross_entropy_with_logits(standard @ weights + bias, verdicts, reduction="sum")
        total = misses / len(signs) + SHRINK / 2 * weights.square().sum()
        total.backward()
        return total

    optimizer.step(loss)
    raw = weights.detach() * scale[:, None]
    # The first sign is always 1.
    raw[0] += bias.detach() - mean @ raw
    return raw


def unseen_scores(visits):
    """Each visit's scores, by weights that were fitted without it."""
    weights = [fit([it for at, it in enumerate(visits) if at % FOLDS != fold]) for fold in range(FOLDS)]
    return [signs @ weights[at % FOLDS] for at, (signs, _) in enumerate(visits)]


def area_under_curve(scores, verdicts):
    return (scores[verdicts == 1, None] > scores[verdicts == 0]).float().mean().item()


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("sheets", type=Path, nargs="+", help="folders that draft.ts wrote, with their reviews")
    visits = [read_visit(path) for folder in parser.parse_args().sheets for path in sorted(folder.glob("*.review"))]
    scores, verdicts = torch.cat(unseen_scores(visits)), torch.cat([own for _, own in visits])
    rows = [f"# Made by training/fit_critic.py from {len(verdicts)} findings: a verdict, and the weight of each sign."]
    for name, weights, own_scores, own in zip(VERDICTS, fit(visits).T, scores.T, verdicts.T):
        print(f"{name}: {own.sum():.0f} findings, AUC {area_under_curve(own_scores, own):.3f}")
        rows.append(f"{name}\t{' '.join(f'{weight:.4g}' for weight in weights)}")
    TABLE.write_text("\n".join(rows) + "\n", encoding="utf-8")


if __name__ == "__main__":
    main()
